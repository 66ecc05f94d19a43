import type { ReportTarget } from '@footlight/domain';
import { AgentChatScreen } from '../../screens/support/inbox/AgentChatScreen';
import { SupportInboxScreen } from '../../screens/support/inbox/SupportInboxScreen';
import { LookUpScreen } from '../../screens/support/lookUp/LookUpScreen';
import { ReportScreen } from '../../screens/support/reports/ReportScreen';
import { SupportScreen } from '../../screens/support/SupportScreen';
import type { Routes } from '../Routes';

export type SupportParams = {
  Support: { bookingId?: string; orderId?: string } | undefined;
  SupportInbox: undefined;
  AgentChat: { conversationId: string };
  /** `id` is a user's, a booking's or an order's. */
  LookUp: { id: string };
  Report: { targetType: ReportTarget; targetId: string; conversationId?: string };
};

export const supportRoutes: Routes<SupportParams> = {
  Support: { path: 'support', screen: SupportScreen },
  SupportInbox: { path: 'support-inbox', screen: SupportInboxScreen },
  AgentChat: { path: 'support-inbox/:conversationId', screen: AgentChatScreen },
  LookUp: { path: 'look-up/:id', screen: LookUpScreen },
  Report: { path: 'report/:targetType/:targetId', screen: ReportScreen },
};
