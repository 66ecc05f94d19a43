import type { Conversation, SupportLink } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup, ListRow } from '../../../components';
import { useMessages } from '../../../services/chat/conversations';
import type { Outbox } from '../../../services/chat/outbox';
import { UNSAVED } from '../../../services/core/live';
import { MessageList } from '../../chat/MessageList';
import { useAppNavigation } from '../../navigation';

/** A support chat from the agent's side, under the last booking or order that was attached to it. */
export function AgentMessages({ chat, outbox }: { chat: Conversation; outbox: Outbox }): ReactNode {
  const { t } = useTranslation('support');
  const { navigate } = useAppNavigation();
  const messages = useMessages(chat.id, UNSAVED);
  const latestLink = messages.data?.find(({ link }) => link)?.link;

  const openLink = ({ kind, id, isPaid }: SupportLink): void => {
    if (kind === 'booking') navigate('BookingDetail', { bookingId: id });
    else if (isPaid) navigate('SalesOrder', { orderId: id });
    else navigate('LookUp', { id });
  };

  return (
    <>
      {latestLink && (
        <View className="px-4 pb-1 pt-2">
          <ListGroup>
            <ListRow
              icon="paperclip"
              title={t(`desk.open.${latestLink.kind}`)}
              value={latestLink.title}
              onPress={() => openLink(latestLink)}
            />
          </ListGroup>
        </View>
      )}
      <MessageList
        messages={messages}
        outbox={outbox}
        isMine={({ authorId }) => !chat.participantIds.includes(authorId)}
        getAction={({ link }) =>
          link && {
            label: t(`desk.open.${link.kind}`),
            icon: 'paperclip',
            onPress: () => openLink(link),
          }
        }
      />
    </>
  );
}
