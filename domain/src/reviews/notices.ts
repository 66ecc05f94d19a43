import type { Notices } from '../notifications/records';

export const reviewsNotices = {} satisfies Notices;
