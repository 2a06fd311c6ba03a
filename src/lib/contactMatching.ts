import { includesPhoneText } from './phones';
import { normalizeSearchText } from './searchText';

type Searchable = { name: string; phone: string | null };

/** Approximates the server's search, for the contacts that are cached. */
export function matchesContactSearch(contact: Searchable, searchText: string): boolean {
  const isNameMatch = normalizeSearchText(contact.name).includes(normalizeSearchText(searchText));
  return isNameMatch || includesPhoneText(contact.phone, searchText);
}
