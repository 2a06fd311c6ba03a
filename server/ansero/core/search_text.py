"""Stored text and search terms are normalized alike, so that case and accents do not matter."""

import re
import unicodedata

COMBINING_ACCENT = re.compile("[\u0300-\u036f]")
CJK_CHARACTER = re.compile("([\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af])")


def normalize_text(text: str) -> str:
    unaccented = COMBINING_ACCENT.sub("", unicodedata.normalize("NFKD", text).casefold())
    composed = unicodedata.normalize("NFC", unaccented).replace("’", "'")
    # pg_trgm extracts trigrams per word, and CJK text has no spaces between words.
    return " ".join(CJK_CHARACTER.sub(r" \1 ", composed).split())


def build_search_text(*parts: str | None) -> str:
    """The leading space lets a term match the start of the first word as of any other."""
    return " " + normalize_text(" ".join(part for part in parts if part))


def build_search_term(query: str) -> str:
    """A term of one or two letters matches a word prefix, which the trigram index can serve."""
    term = normalize_text(query)
    return f" {term}" if len(term) < 3 and term.isalnum() else term
