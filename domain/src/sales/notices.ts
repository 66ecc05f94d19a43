import type { Notices } from '../notifications/records';

export const salesNotices = {} satisfies Notices;
