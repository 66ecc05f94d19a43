import type { Notices } from '../notifications/records';

export const ticketsNotices = {} satisfies Notices;
