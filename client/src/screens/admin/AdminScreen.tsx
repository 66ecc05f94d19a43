import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '../../components';
import type { ScreenProps } from '../navigation';
import { AdminOnly } from './AdminOnly';

// A file of its own in the browser build, which only admins download.
const Console = lazy(() => import('./Console'));

export function AdminScreen(props: ScreenProps<'Admin'>): ReactNode {
  const { t } = useTranslation('admin');
  return (
    <AdminOnly>
      <Suspense
        fallback={
          <Screen title={t('title')}>
            <Skeleton />
          </Screen>
        }
      >
        <Console {...props} />
      </Suspense>
    </AdminOnly>
  );
}
