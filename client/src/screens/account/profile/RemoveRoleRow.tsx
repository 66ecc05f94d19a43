import type { TradingRole } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm, ListRow, toast } from '../../../components';
import { useCall, useWrite } from '../../../services/core/actions';
import { ROLE_ICONS } from '../roleIcons';

export function RemoveRoleRow({ role }: { role: TradingRole }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'roles' });
  const call = useCall();
  // The toast is shown here because the row unmounts before `mutate`'s callbacks would run.
  const removal = useWrite(async () => {
    await call('account', 'removeRole', { role });
    toast.done(t('removed'));
  });

  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: `${t(`${role}.remove`)}?`,
      body: t(`${role}.removeEffect`),
      confirmLabel: t('confirmRemoval'),
    });
    if (isConfirmed) removal.mutate();
  };

  return <ListRow icon={ROLE_ICONS[role]} title={t(`${role}.remove`)} onPress={confirmRemoval} />;
}
