import { formatMoney } from './money';
import type { Details } from './refusal';
import { DAY, MINUTE, minuteIn, type Day, type Span } from './time';

/** Money and times in people's words. A zone left out is the reader's; another zone is named. */
export interface Format {
  locale: string;
  timeZone: string;
  /** $100.00 */
  money(cents: number, currency: string): string;
  /** $100, or $99.50 */
  price(cents: number, currency: string): string;
  number(value: number, options?: Intl.NumberFormatOptions): string;
  /** Sat, Jun 12 */
  date(instant: Date, zone?: string, parts?: Intl.DateTimeFormatOptions): string;
  day(day: Day, parts?: Intl.DateTimeFormatOptions): string;
  /** 6:00 PM */
  time(instant: Date, zone?: string): string;
  /** A time of day from minutes after midnight. */
  clock(minute: number): string;
  dateTime(instant: Date, zone?: string): string;
  /** Sat, Jun 12, 6:00 PM – 9:30 PM */
  span(span: Span, zone?: string): string;
  details(details: Details): Record<string, string>;
}

const DATE = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;
const formatters = new Map<string, Intl.DateTimeFormat>();

export function createFormat(locale: string, timeZone: string): Format {
  function show(instant: Date, zone: string, parts: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify([locale, zone, parts]);
    const formatter =
      formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...parts, timeZone: zone });
    formatters.set(key, formatter);
    return formatter.format(instant);
  }

  const format: Format = {
    locale,
    timeZone,
    money: (cents, currency) => formatMoney(cents, locale, currency),
    price: (cents, currency) => formatMoney(cents, locale, currency, true),
    number: (value, options) => value.toLocaleString(locale, options),
    date: (instant, zone = timeZone, parts = DATE) => show(instant, zone, parts),
    day: (day, parts = DATE) => show(new Date(day), 'UTC', parts),
    time(instant, zone = timeZone) {
      const differs = minuteIn(instant, zone) !== minuteIn(instant, timeZone);
      return show(instant, zone, differs ? { ...TIME, timeZoneName: 'short' } : TIME);
    },
    clock: (minute) => show(new Date(minute * MINUTE), 'UTC', TIME),
    dateTime: (instant, zone) => `${format.date(instant, zone)}, ${format.time(instant, zone)}`,
    span({ startAt, endAt }, zone = timeZone) {
      const end = endAt.getTime() - startAt.getTime() < DAY ? format.time : format.dateTime;
      return `${format.date(startAt, zone)}, ${show(startAt, zone, TIME)} – ${end(endAt, zone)}`;
    },
    details(details) {
      const word = (name: string, value: Details[string]): string => {
        if (value instanceof Date) return format.dateTime(value, details.timeZone?.toString());
        if (typeof value === 'string') return value;
        return name.endsWith('Cents')
          ? format.money(value, String(details.currency))
          : format.number(value);
      };
      return Object.fromEntries(
        Object.entries(details).map(([name, value]) => [name, word(name, value)]),
      );
    },
  };
  return format;
}
