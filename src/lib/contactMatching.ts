import { normalizeSearchText } from './searchText';

// Approximations of the server's matching, for the contacts that are stored on the phone.

const PHONE_TEXT = /^[\d\s+().-]+$/;
const MIN_NATIONAL_DIGIT_COUNT = 8;

type Searchable = { name: string; phone: string | null };

export function isPhoneText(text: string): boolean {
  return PHONE_TEXT.test(text) && /[1-9]/.test(text);
}

export function matchesContactSearch(contact: Searchable, searchText: string): boolean {
  if (normalizeSearchText(contact.name).includes(normalizeSearchText(searchText))) return true;
  return isPhoneText(searchText) && getDigits(contact.phone).includes(getDigits(searchText));
}

/** Ignores punctuation, a trunk prefix and a country code that only one of the two has. */
export function isSamePhone(firstPhone: string | null, secondPhone: string | null): boolean {
  const [first, second] = [getDigits(firstPhone), getDigits(secondPhone)];
  const areComplete = Math.min(first.length, second.length) >= MIN_NATIONAL_DIGIT_COUNT;
  return areComplete && (first.endsWith(second) || second.endsWith(first));
}

function getDigits(phone: string | null): string {
  return (phone ?? '').replace(/\D/g, '').replace(/^0+/, '');
}
