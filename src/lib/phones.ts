// Approximations of the server's phone matching, for the records that are cached.

const MIN_QUERY_DIGIT_COUNT = 4;
const MIN_NATIONAL_DIGIT_COUNT = 8;
// Includes the dashes and direction marks of a number copied from the phone's address book.
const PHONE_TEXT = /^[\d\s+().\-\u2010-\u2015\u202a-\u202e]+$/;

export function isPhoneText(text: string): boolean {
  return PHONE_TEXT.test(text) && /[1-9]/.test(text);
}

/** Matches `phone` however `query` is punctuated, with or without a trunk prefix. */
export function includesPhoneText(phone: string | null, query: string): boolean {
  return isPhoneText(query) && getDigits(phone).includes(getDigits(query));
}

/** For the Inbox search, where a shorter number is more likely to be message text. */
export function matchesPhone(phone: string | null, query: string): boolean {
  return getDigits(query).length >= MIN_QUERY_DIGIT_COUNT && includesPhoneText(phone, query);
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
