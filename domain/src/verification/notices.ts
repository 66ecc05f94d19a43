import type { Notices } from '../notifications/records';

export const verificationNotices = {} satisfies Notices;
