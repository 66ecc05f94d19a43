import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Skeleton } from '../../components';
import { useAccount } from '../../provider/account';
import type { ScreenProps } from '../navigation';

// A file of its own in the browser build, which only admins download.
const Console = lazy(() => import('./Console'));

export function AdminScreen(props: ScreenProps<'Admin'>): ReactNode {
  const { t } = useTranslation('admin');
  if (!useAccount().roles.includes('admin'))
    return (
      <Screen title={t('title')}>
        <EmptyState icon="lock-outline" title={t('staffOnly.title')} body={t('staffOnly.body')} />
      </Screen>
    );
  return (
    <Suspense
      fallback={
        <Screen title={t('title')}>
          <Skeleton />
        </Screen>
      }
    >
      <Console {...props} />
    </Suspense>
  );
}
