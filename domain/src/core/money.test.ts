import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, parseAmount } from './money';

test.each([
  ['$1,200', 'en-US', 'USD', 120000],
  ['1200.00', 'en-US', 'USD', 120000],
  [' 1200 ', 'en-US', 'USD', 120000],
  ['1 200 usd', 'en-US', 'USD', 120000],
  ['1.200,00 €', 'de-DE', 'EUR', 120000],
  ['1.200,-', 'de-DE', 'EUR', 120000],
  ['12,50', 'en-US', 'USD', 1250],
  ['12.5', 'de-DE', 'EUR', 1250],
  ['.5', 'en-US', 'USD', 50],
  ['1,20,000', 'en-IN', 'INR', 12000000],
  ['¥10,000', 'en-US', 'JPY', 10000],
  ['￥１０，０００', 'ja-JP', 'JPY', 10000],
  ['10.5', 'en-US', 'JPY', null],
  ['1.200', 'en-US', 'USD', null],
  ['1,200', 'de-DE', 'EUR', null],
  ['€20', 'en-US', 'USD', null],
  ['-5', 'en-US', 'USD', null],
  ['1e3', 'en-US', 'USD', null],
  ['1,2,3', 'en-US', 'USD', null],
  ['', 'en-US', 'USD', null],
])('%j in %s and %s is %j', (text, locale, currency, cents) => {
  expect(parseAmount(text, locale, currency)).toBe(cents);
});

test('reads back every amount that it shows', () => {
  const locales = fc.constantFrom('en-US', 'en-GB', 'de-DE', 'de-CH', 'fr-FR');
  const currencies = fc.constantFrom('USD', 'EUR', 'JPY', 'KWD');
  fc.assert(
    fc.property(fc.nat(1e9), locales, currencies, (cents, locale, currency) => {
      expect(parseAmount(formatMoney(cents, locale, currency), locale, currency)).toBe(cents);
    }),
  );
});
