import { useOutbox, type Outbox } from '../chat/outbox';
import { useAction } from '../core/actions';

export function useReplyOutbox(conversationId: string): Outbox {
  const { mutateAsync } = useAction('support', 'reply', { showsOwnError: true });
  return useOutbox(conversationId, (message) => mutateAsync({ ...message, conversationId }));
}
