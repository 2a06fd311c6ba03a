/** Amounts are decimal strings with at most two fraction digits, such as "1234.50". */

const MAX_INTEGER_DIGIT_COUNT = 12;

// The integer part is ungrouped, or grouped in thousands or lakhs with one repeated separator.
const TYPED_AMOUNT =
  /^(\d*|[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\2)*|(?:\d{2}\2)+)\d{3})(?:([.,])(\d{0,2}))?$/;

export type AmountError = 'invalid' | 'ambiguous' | 'tooLarge';

type ParsedAmount = { amount: string; error?: never } | { amount?: never; error: AmountError };

/**
 * Reads both "1,234.50" and "1.234,50". "1.234" is ambiguous where the point is the decimal
 * separator of `locale`, and "1,234" where the comma is.
 */
export function parseAmount(text: string, locale?: string): ParsedAmount {
  const normalizedText = text.trim().replace(/\s/g, ' ').replace(/’/g, "'");
  const match = TYPED_AMOUNT.exec(normalizedText);
  if (!match || !/\d/.test(normalizedText)) return { error: 'invalid' };

  const [, integerPart = '', groupSeparator, decimalSeparator, fraction = ''] = match;
  if (groupSeparator && groupSeparator === decimalSeparator) return { error: 'invalid' };
  const groups = integerPart.split(/\D/);
  if (groups.length === 2 && !decimalSeparator && groupSeparator === getDecimalSeparator(locale)) {
    return { error: 'ambiguous' };
  }
  const digits = groups.join('').replace(/^0+/, '') || '0';
  if (digits.length > MAX_INTEGER_DIGIT_COUNT) return { error: 'tooLarge' };
  return { amount: `${digits}.${fraction.padEnd(2, '0')}` };
}

/** A whole amount has no fraction digits: "$4,800", but "$4,800.50". */
export function formatMoney(amount: string, currency: string, locale?: string): string {
  const digitCount = getFractionDigitCount(amount);
  return Number(amount).toLocaleString(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}

/** Returns text for an input, which `parseAmount` reads back as `amount`. */
export function formatEditableAmount(amount: string, locale?: string): string {
  const text = Number(amount).toFixed(getFractionDigitCount(amount));
  return text.replace('.', getDecimalSeparator(locale));
}

/** Adds in whole cents, which floating-point numbers represent exactly. */
export function sumAmounts(amounts: readonly string[]): string {
  const cents = amounts.reduce((total, amount) => total + Math.round(Number(amount) * 100), 0);
  return (cents / 100).toFixed(2);
}

function getFractionDigitCount(amount: string): number {
  return Number.isInteger(Number(amount)) ? 0 : 2;
}

function getDecimalSeparator(locale?: string): string {
  return (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
}
