from bisect import bisect_left

from ansero.core.search_text import build_search_text

CONTEXT_LENGTH = 16
EXCERPT_LENGTH = 120


def build_excerpt(body: str, term: str) -> str:
    """Return one line of body that starts shortly before the first match of the search term."""
    line = " ".join(body.split())
    # Normalization changes lengths, so find the shortest prefix that contains the term.
    match_end = bisect_left(
        range(len(line)), True, key=lambda end: term in build_search_text(line[:end])
    )
    match_start = max(match_end - len(term), 0)
    start = max(match_start - CONTEXT_LENGTH, 0)
    if start == 0:
        return line[:EXCERPT_LENGTH]
    word_start = max(line.find(" ", start, match_start + 1) + 1, start)
    return "…" + line[word_start : word_start + EXCERPT_LENGTH]
