import type { Language } from '@footlight/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../provider/account';
import { useIsOnline } from '../../provider/online';
import { useSaveOwnDetails } from './ownDetails';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** Pushes are worded on the server, so the account keeps the language that the app last showed. */
export function useLanguageOnAccount(): void {
  const language = useLanguage();
  const stored = useAccount().language;
  const isOnline = useIsOnline();
  const { mutate } = useSaveOwnDetails({ showsOwnError: true });
  // Blind to changes of the stored one, or two devices would overwrite each other for ever.
  const store = useEffectEvent(
    (shown: Language) => shown !== stored && mutate({ language: shown }),
  );
  useEffect(() => {
    if (isOnline) store(language);
  }, [language, isOnline]);
}
