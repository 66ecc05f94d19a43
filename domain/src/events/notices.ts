import type { Notices } from '../notifications/records';

export const eventsNotices = {} satisfies Notices;
