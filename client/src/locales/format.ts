import { createFormat, Refusal, type Format } from '@footlight/domain';
import { getCalendars, getLocales } from 'expo-localization';
import i18next from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

function createDeviceFormat(language: string): Format {
  const regional = getLocales().find(({ languageCode }) => languageCode === language);
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  return createFormat(regional?.languageTag ?? language, timeZone, new Date());
}

export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  return useMemo(() => createDeviceFormat(language), [language]);
}

/** The sentence for a refusal, in the person's language. */
export function errorText(error: unknown): string {
  const defaultValue = i18next.t('errors.unexpected');
  if (!(error instanceof Refusal)) return defaultValue;
  const { count } = error.details;
  return i18next.t(`${error.feature}:errors.${error.reason}`, {
    defaultValue,
    count: typeof count === 'number' ? count : undefined,
    replace: createDeviceFormat(i18next.language).details(error.details),
  });
}
