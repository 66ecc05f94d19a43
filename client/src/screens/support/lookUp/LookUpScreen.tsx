import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { AdminOnly } from '../../admin/AdminOnly';
import type { ScreenProps } from '../../navigation';
import { LookUpResult } from './LookUpResult';

/** Opens over a case, so that Back returns to it. */
export function LookUpScreen({ route }: ScreenProps<'LookUp'>): ReactNode {
  const { t } = useTranslation('admin');
  return (
    <AdminOnly>
      <Screen title={t('sections.lookUp')}>
        <LookUpResult text={route.params.id} />
      </Screen>
    </AdminOnly>
  );
}
