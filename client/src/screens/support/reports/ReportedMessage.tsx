import type { ReactNode } from 'react';
import { useFormat } from '../../../locales/format';
import { useMessage } from '../../../services/chat/conversations';
import { Bubble } from '../../chat/Bubble';

interface Props {
  conversationId: string;
  messageId: string;
}

export function ReportedMessage({ conversationId, messageId }: Props): ReactNode {
  const format = useFormat();
  const message = useMessage(conversationId, messageId).data;
  if (!message) return null;
  return <Bubble message={message} isMine={false} caption={format.dateTime(message.sentAt)} />;
}
