import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/min';

export const MASK = '•••';

const spelled = (word: string): string => `\\s{0,2}[([{](?:${word})[)\\]}]\\s{0,2}`;
const NAME = '[\\p{L}\\p{N}._%+-]{1,64}';
const LABEL = '[\\p{L}\\p{N}-]{1,63}';
const SPELLED_DOT = `(?:${spelled('dot|punkt|\\.')}|\\s(?:dot|punkt)\\s)`;
const EMAILS = [
  `${NAME}(?:\\s?[@＠]\\s?|${spelled('at|@')})(?:${LABEL}(?:\\.|${SPELLED_DOT})){1,5}\\p{L}{2,24}`,
  `${NAME}\\sat\\s(?:${LABEL}${SPELLED_DOT}){1,5}\\p{L}{2,24}`,
].map((pattern) => new RegExp(pattern, 'giu'));

const DATES_TIMES_AND_PRICES = new RegExp(
  [
    '(?<![\\d.-])20\\d\\d-[01]\\d-[0-3]\\d(?![\\d-])',
    '(?<![\\d./])[0-3]?\\d[./][0-3]?\\d[./](?:20)?\\d\\d(?![./]?\\d)',
    '(?<!\\d)[0-2]?\\d:[0-5]\\d(?!\\d)',
    '(?<![\\d.,])\\d{1,3}(?:(?:,\\d{3})+\\.|(?:\\.\\d{3})+,)\\d\\d(?!\\d)',
    // A state and its nine-digit postcode.
    '\\b[A-Z]{2},? \\d{5}-\\d{4}(?!\\d)',
    // A range of round amounts, unless other digits lead into it.
    '(?<!\\d[\\s).-]{0,2})[1-9]\\d{0,3}[05]0 ?[-–] ?[1-9]\\d{0,3}[05]0(?![\\s.-]?\\d)',
  ].join('|'),
  'g',
);

// What the library leaves: local numbers, and other countries' national forms.
const LOCAL_NUMBER = /(?<![\d$€£-])[2-9]\d\d[-.]\d{4}(?!\d)/g;
const LONG_NUMBER = /[+(]?\d(?:[ ()./-]{0,3}\d){8,}/g;

function maskNumbers(text: string, country: string): string {
  const found = findPhoneNumbersInText(text, isSupportedCountry(country) ? country : undefined);
  return found
    .reduceRight((rest, { startsAt, endsAt }) => {
      // Some countries have numbers as short as a postcode or a price.
      const isLongEnough = rest.slice(startsAt, endsAt).replace(/[^\p{Nd}]/gu, '').length >= 7;
      return isLongEnough ? rest.slice(0, startsAt) + MASK + rest.slice(endsAt) : rest;
    }, text)
    .replace(LONG_NUMBER, MASK)
    .replace(LOCAL_NUMBER, MASK);
}

/** Hides phone numbers and emails. `country` is the sender's, as `US`. */
export function maskContacts(text: string, country: string): string {
  const withoutEmails = EMAILS.reduce((rest, email) => rest.replace(email, MASK), text);
  const kept = withoutEmails.match(DATES_TIMES_AND_PRICES) ?? [];
  return withoutEmails
    .split(DATES_TIMES_AND_PRICES)
    .map((between, index) => maskNumbers(between, country) + (kept[index] ?? ''))
    .join('');
}
