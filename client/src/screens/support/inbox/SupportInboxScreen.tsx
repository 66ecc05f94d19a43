import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { AdminOnly } from '../../admin/AdminOnly';
import { QueueList } from '../../admin/QueueList';
import { useAppNavigation } from '../../navigation';
import { useSupportList } from './useSupportList';

function SupportInbox(): ReactNode {
  const { t } = useTranslation('admin');
  const { navigate } = useAppNavigation();
  return (
    <Screen title={t('sections.support')} scrolls={false}>
      <QueueList
        {...useSupportList()}
        onSelect={(conversationId) => navigate('AgentChat', { conversationId })}
      />
    </Screen>
  );
}

export function SupportInboxScreen(): ReactNode {
  return (
    <AdminOnly>
      <SupportInbox />
    </AdminOnly>
  );
}
