import { getChatPartner, type Conversation } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Card,
  CountBadge,
  EmptyState,
  Icon,
  Loaded,
  LongList,
  Screen,
  Skeleton,
  Tappable,
  Text,
  useTimeWords,
} from '../../components';
import { useAccount } from '../../provider/account';
import { useNow } from '../../provider/now';
import { useInbox } from '../../services/chat/conversations';
import { useAppNavigation } from '../navigation';
import { NotificationsButton } from '../notifications/NotificationsButton';

function ConversationRow({
  conversation,
  now,
}: {
  conversation: Conversation;
  now: Date;
}): ReactNode {
  const { t } = useTranslation('chat');
  const me = useAccount().id;
  const navigation = useAppNavigation();
  const words = useTimeWords();
  const isSupport = conversation.kind === 'support';
  const partner = getChatPartner(conversation, me);
  const name = isSupport ? t('support') : (partner?.name ?? t('formerUser'));
  const unread = conversation.unread[me] ?? 0;
  const text = conversation.lastBody || t('photo');
  return (
    <Tappable
      onPress={() =>
        isSupport
          ? navigation.navigate('Support')
          : navigation.navigate('Chat', { conversationId: conversation.id })
      }
    >
      <Card className="flex-row items-center">
        {isSupport ? (
          <View className="h-12 w-12 items-center justify-center rounded-full bg-accent">
            <Icon name="face-agent" size={26} tone="white" />
          </View>
        ) : (
          <Avatar name={name} mediaKey={partner?.pictureKey} size={48} />
        )}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-baseline gap-2">
            <Text variant="card" numberOfLines={1} className="flex-1">
              {name}
            </Text>
            <Text variant="caption">{words.ago(conversation.lastMessageAt, now)}</Text>
          </View>
          <View className="flex-row items-center gap-2">
            <Text
              variant={unread ? 'strong' : 'body'}
              tone={unread ? 'ink' : 'muted'}
              numberOfLines={1}
              className="flex-1"
            >
              {conversation.lastAuthorId === me ? t('fromYou', { text }) : text}
            </Text>
            <CountBadge count={unread} />
          </View>
        </View>
      </Card>
    </Tappable>
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const inbox = useInbox();
  const now = useNow();
  const discover = { label: t('empty.action'), onPress: () => navigation.navigate('Discover') };
  return (
    <Screen isTab scrolls={false} title={t('common:tabs.Inbox')} actions={<NotificationsButton />}>
      <Loaded
        source={inbox}
        skeleton={<Skeleton className="px-4" heights={[80, 80, 80]} />}
        empty={
          <EmptyState
            icon="message-text-outline"
            title={t('empty.title')}
            body={t('empty.body')}
            action={discover}
          />
        }
      >
        {(conversations) => (
          <LongList
            data={conversations}
            onEndReached={inbox.loadMore}
            renderItem={({ item }) => <ConversationRow conversation={item} now={now} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
