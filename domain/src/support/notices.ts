import type { Notices } from '../notifications/records';

export const supportNotices = {} satisfies Notices;
