import type { Notices } from '../notifications/records';

export const chatNotices = {} satisfies Notices;
