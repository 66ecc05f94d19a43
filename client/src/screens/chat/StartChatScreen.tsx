import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '../../components';
import { useAnswer } from '../../services/core/actions';
import { useAppNavigation, type ScreenProps } from '../navigation';

/** Finds or opens the conversation with an act or about a booking, then gives way to it. */
export function StartChatScreen({ route }: ScreenProps<'StartChat'>): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const opened = useAnswer('chat', 'open', { ...route.params });
  const conversationId = opened.data?.conversationId;
  useEffect(() => {
    if (conversationId) navigation.replace('Chat', { conversationId });
  }, [conversationId, navigation]);
  return (
    <Screen title={t('title')}>
      <Loaded source={opened}>{() => null}</Loaded>
    </Screen>
  );
}
