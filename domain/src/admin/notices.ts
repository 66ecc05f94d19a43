import type { Notices } from '../notifications/records';

export const adminNotices = {} satisfies Notices;
