// Constructing an Intl formatter is slow, above all in Hermes on Android, where it calls into Java.
function memoizeFormatter<Options, Formatter>(
  create: (locale: string, options?: Options) => Formatter,
): typeof create {
  const cache = new Map<string, Formatter>();
  return (locale, options) => {
    const key = JSON.stringify([locale, options]);
    const formatter = cache.get(key) ?? create(locale, options);
    cache.set(key, formatter);
    return formatter;
  };
}

export const getDateTimeFormat = memoizeFormatter(
  (locale, options?: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
);

export const getNumberFormat = memoizeFormatter(
  (locale, options?: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);
