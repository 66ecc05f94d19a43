import type { Notices } from '../notifications/records';

export const bookingsNotices = {} satisfies Notices;
