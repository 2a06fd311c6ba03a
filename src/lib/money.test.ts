import fc from 'fast-check';

import { formatEditableAmount, formatMoney, parseAmount, sumAmounts } from './money';

describe.each(['en-US', 'pt-BR'])('with locale %s', (locale) => {
  test.each([
    ['1,234.50', '1234.50'],
    ['1.234,50', '1234.50'],
    [' 1\u202f234,5 ', '1234.50'],
    ['1’234.50', '1234.50'],
    ['1234', '1234.00'],
    ['1.234.567', '1234567.00'],
    ['12,34,567', '1234567.00'],
    [',5', '0.50'],
  ])('parses %p as %s', (text, amount) => {
    expect(parseAmount(text, locale)).toEqual({ amount });
  });

  test.each(['', '.', '-5', '5k', '1e3', '0.125', '1234.567', '1.234.50', '1,23.50', '12 50'])(
    'rejects %p',
    (text) => {
      expect(parseAmount(text, locale)).toEqual({ error: 'invalid' });
    },
  );

  test('parses every editable amount back to the same amount', () => {
    const property = fc.property(fc.integer({ min: 0, max: 10 ** 14 - 1 }), (cents) => {
      const amount = String(cents).padStart(3, '0').replace(/\d\d$/, '.$&');
      expect(parseAmount(formatEditableAmount(amount, locale), locale)).toEqual({ amount });
    });
    fc.assert(property, { seed: 1 });
  });
});

test.each([
  ['4,800', 'en-US', { amount: '4800.00' }],
  ['4.800', 'pt-BR', { amount: '4800.00' }],
  ['4.800', 'en-US', { error: 'ambiguous' }],
  ['4,800', 'pt-BR', { error: 'ambiguous' }],
])('resolves the lone separator of %p with locale %s', (text, locale, expected) => {
  expect(parseAmount(text, locale)).toEqual(expected);
});

test('rejects more than 12 integer digits', () => {
  expect(parseAmount('1000000000000')).toEqual({ error: 'tooLarge' });
});

test.each([
  ['4800.00', '$4,800'],
  ['4800.50', '$4,800.50'],
])('formats %s as %s', (amount, expected) => {
  expect(formatMoney(amount, 'USD', 'en-US')).toBe(expected);
});

test('sums amounts without a rounding error', () => {
  expect(sumAmounts(['0.10', '0.20', '-0.05'])).toBe('0.25');
});
