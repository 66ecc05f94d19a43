import type { Report } from '@footlight/domain';

type ReportDetails = Omit<Report, 'status' | 'outcome' | 'decidedBy' | 'isTakedownDue'>;

export function createReport(details: ReportDetails): Report {
  return { ...details, status: 'open', outcome: null, decidedBy: null, isTakedownDue: false };
}
