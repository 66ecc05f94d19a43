export const REPORT_TARGETS = ['message', 'profile', 'review', 'event'] as const;
export const REPORT_REASONS = ['scam', 'abuse', 'offPlatform', 'misleading', 'other'] as const;
export const MAX_REPORT_NOTE = 1000;

export type ReportTarget = (typeof REPORT_TARGETS)[number];
export type ProfileCheckCause = 'firstPublication' | 'newStageName';

export interface Report {
  id: string;
  /** Null for a check that Footlight opened itself. */
  reporterId: string | null;
  targetType: ReportTarget;
  targetId: string;
  conversationId: string | null;
  /** Whose words or listing it is about. */
  subjectId: string;
  /** The text as it stood, in case it is edited later. */
  excerpt: string;
  pictureKey: string | null;
  reason: (typeof REPORT_REASONS)[number] | ProfileCheckCause;
  note: string;
  status: 'open' | 'closed';
  outcome: 'kept' | 'removed' | null;
  decidedBy: string | null;
  /** Decided, but not carried out yet. */
  isTakedownDue: boolean;
  createdAt: Date;
}

export interface SupportCollections {
  reports: Report;
}
