import type { Context } from '../core/context';
import { logFailure } from '../core/log';
import { features } from '../features';

export async function sweep(context: Context): Promise<void> {
  // Money goes last, so that one run also sends what the other jobs made due.
  const { payments, ...others } = features;
  for (const { jobs = {} } of [...Object.values(others), payments]) {
    for (const [name, job] of Object.entries(jobs)) {
      await job(context).catch((error: unknown) => logFailure(name, error));
    }
  }
}
