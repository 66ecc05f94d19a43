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

export const supportRoutes: Routes<SupportParams> = {};
