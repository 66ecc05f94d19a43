import { ReportScreen } from '../../screens/support/ReportScreen';
import { SupportInboxScreen } from '../../screens/support/SupportDesk';
import { SupportScreen } from '../../screens/support/SupportScreen';
import type { Routes } from '../Routes';

export type SupportParams = {
  Support: { bookingId?: string; orderId?: string } | undefined;
  SupportInbox: undefined;
  Report: {
    targetType: 'message' | 'profile' | 'review' | 'event';
    targetId: string;
    conversationId?: string;
  };
};

export const supportRoutes: Routes<SupportParams> = {
  Report: { path: 'report/:targetType/:targetId', screen: ReportScreen },
  SupportInbox: { path: 'support-inbox', screen: SupportInboxScreen },
  Support: { path: 'support', screen: SupportScreen },
};
