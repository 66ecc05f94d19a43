import type { Notices } from '../notifications/records';

export const paymentsNotices = {} satisfies Notices;
