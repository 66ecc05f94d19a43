import { useTranslation } from 'react-i18next';
import { toast } from '../components';
import { useRuntime } from '../provider/runtime';
import { usePublicLink } from '../services/core/links';

/** Opens the share sheet with a link to a screen, or copies the link in a browser. */
export function useShare(): (title: string, path: string) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = useRuntime().platform;
  const linkTo = usePublicLink();
  return async (title, path) => {
    if ((await sharing.shareLink({ title, url: linkTo(path) })) === 'copied')
      toast.done(t('linkCopied'));
  };
}
