import { Refusal } from '@footlight/domain';
import type { Context } from '../core/context';
import type { Job } from '../core/feature';
import { logFailure } from '../core/log';
import { deleteExpiredQuotaCounters } from '../core/quota';
import { features } from '../features';
import { deleteUnreferencedFiles } from './deleteUnreferencedFiles';

const { payments, ...otherFeatures } = features;

/** Payments follow the other features, so that one run also sends the money that they made due. */
export const JOBS: [name: string, job: Job][] = [
  ...Object.values(otherFeatures).map(({ jobs }) => jobs),
  payments.jobs,
  { deleteExpiredQuotaCounters, deleteUnreferencedFiles },
].flatMap((jobs = {}) => Object.entries(jobs));

export async function sweep(context: Context): Promise<void> {
  for (const [name, job] of JOBS) {
    try {
      await job(context);
    } catch (error) {
      const isAdapterMissing = error instanceof Refusal && error.reason === 'notSetUp';
      if (!isAdapterMissing) logFailure(name, error);
    }
  }
}
