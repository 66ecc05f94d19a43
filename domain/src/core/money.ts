import { getNumberFormat } from './intl';

/** 2 for dollars, 0 for yen. */
export function currencyDigits(currency: string): number {
  const format = getNumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}

/** `compact` drops the decimals of a whole amount: $100 rather than $100.00. */
export function formatMoney(
  cents: number,
  locale: string,
  currency: string,
  compact = false,
): string {
  const amount = cents / 10 ** currencyDigits(currency);
  const digits =
    compact && Number.isInteger(amount)
      ? { minimumFractionDigits: 0, maximumFractionDigits: 0 }
      : {};
  return getNumberFormat(locale, { style: 'currency', currency, ...digits }).format(amount);
}

function withoutCurrency(text: string, locale: string, currency: string): string {
  const signs = [locale, 'en', `en-${currency.slice(0, 2)}`].map((reader) =>
    formatMoney(0, reader, currency, true).normalize('NFKC').replace(/[0\s]/g, '').toUpperCase(),
  );
  const sign = [currency, ...signs].find((each) => text.startsWith(each) || text.endsWith(each));
  if (!sign) return text;
  return (text.startsWith(sign) ? text.slice(sign.length) : text.slice(0, -sign.length)).trim();
}

function readNumber(text: string, decimalMark: string, digits: number): number | null {
  const [whole = '', fraction = '', ...rest] = text.split(decimalMark);
  const isWhole = /^(\d*|[1-9]\d{0,2}([.,'’ ])(\d{2}\2)*\d{3}(\2\d{3})*)$/.test(whole);
  const isFraction = /^\d*$/.test(fraction) && fraction.length <= Math.max(digits, 2);
  if (rest.length > 0 || !isWhole || !isFraction || !(whole + fraction)) return null;
  if (Number(fraction.slice(digits)) > 0) return null;
  const cents = Number(whole.replace(/\D/g, '') + fraction.slice(0, digits).padEnd(digits, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}

/** Minor units for an amount as a person typed it, or null where it can't be read with certainty. */
export function parseAmount(text: string, locale: string, currency: string): number | null {
  if (text.length > 40) return null;
  const typed = text.normalize('NFKC').trim().toUpperCase();
  const bare = withoutCurrency(typed, locale, currency).replace(/[.,][-–]$/, '');
  const digits = currencyDigits(currency);
  const usesComma = getNumberFormat(locale).format(1.5).includes(',');
  const local = readNumber(bare, usesComma ? ',' : '.', digits);
  // One or two digits after a mark can't be a thousands group, so the mark is a decimal one.
  return (
    local ?? (/[.,]\d{1,2}$/.test(bare) ? readNumber(bare, usesComma ? '.' : ',', digits) : null)
  );
}
