import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { useAccount } from '../../provider/account';

/** Explains a staff screen to an account without the admin role. The server enforces the role. */
export function AdminOnly({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('admin');
  if (useAccount().roles.includes('admin')) return children;
  return (
    <Screen title={t('title')}>
      <EmptyState icon="lock-outline" title={t('staffOnly.title')} body={t('staffOnly.body')} />
    </Screen>
  );
}
