import type { Notices } from '../notifications/records';

export const doorNotices = {} satisfies Notices;
