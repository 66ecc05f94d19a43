import { after, DAY, HOUR, type MediaAudience } from '@footlight/domain';
import type { Context } from '../core/context';
import type { Job } from '../core/feature';
import { logFailure } from '../core/log';
import { find } from '../core/read';
import { isFileReferenced } from './isFileReferenced';

/** How long an upload may wait for its record, and the interval between passes over an audience. */
const GRACE_PERIODS_MS: Record<MediaAudience, number> = {
  identity: HOUR,
  public: DAY,
  // A device keeps a draft message with its photo's key.
  chat: 7 * DAY,
};
const PAGE_SIZE = 100;

async function deleteIfUnreferenced(context: Context, key: string): Promise<void> {
  try {
    if (!(await isFileReferenced(context, key))) await context.port('media').delete(key);
  } catch (error) {
    logFailure('Deleting an unreferenced file', error);
  }
}

async function scanNextPage(context: Context, audience: string, graceMs: number): Promise<void> {
  const vault = context.port('media');
  const now = context.now();
  const ref = context.collection('mediaScans').doc(audience);
  const scan = await find(ref);
  if (scan && scan.dueAt > now) return;

  const files = await vault.list(`${audience}/`, scan?.lastKey ?? '', PAGE_SIZE);
  const oldFiles = files.filter(({ uploadedAtMs }) => uploadedAtMs + graceMs <= now.getTime());
  await Promise.all(oldFiles.map(({ key }) => deleteIfUnreferenced(context, key)));

  const lastKey = files[PAGE_SIZE - 1]?.key ?? '';
  await ref.set({ id: audience, lastKey, dueAt: lastKey ? now : after(now, graceMs) });
}

/** Catches abandoned uploads, and files that outlived their record. One page an audience each run. */
export const deleteUnreferencedFiles: Job = async (context) => {
  for (const [audience, graceMs] of Object.entries(GRACE_PERIODS_MS)) {
    await scanNextPage(context, audience, graceMs);
  }
};
