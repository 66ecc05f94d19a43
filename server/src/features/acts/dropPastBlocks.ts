import { dayIn, shiftDay } from '@footlight/domain';
import { deleteAll } from '../../core/deleteAll';
import type { Job } from '../../core/feature';

/** Keeps yesterday, which is still today in some zones. */
export const dropPastBlocks: Job = (context) =>
  deleteAll(
    context
      .collection('blockedDates')
      .where('date', '<', shiftDay(dayIn(context.now(), 'UTC'), -1))
      .orderBy('date'),
  );
