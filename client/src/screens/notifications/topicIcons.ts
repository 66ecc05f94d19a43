import type { NoticeTopic } from '@footlight/domain';
import type { IconName } from '../../components';

export const TOPIC_ICONS: Record<NoticeTopic, IconName> = {
  bookings: 'calendar-check',
  messages: 'message-text',
  tickets: 'ticket-confirmation',
  events: 'bullhorn',
  money: 'cash-multiple',
  account: 'check-decagram',
};
