import { z } from 'zod';
import { action, type Actions } from '../core';

export type CaseQueueName = 'support' | 'verification' | 'disputes' | 'reports' | 'money';

/** The number of open cases in each queue. */
export type QueueCounts = Record<CaseQueueName, number>;

export const adminActions = {
  countQueues: action<QueueCounts>()(z.object({})),
} satisfies Actions;
