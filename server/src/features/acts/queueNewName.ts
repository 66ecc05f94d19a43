import type { EntertainerProfile } from '@footlight/domain';
import type { Context } from '../../core/context';
import type { Writer } from '../../core/writer';
import { openReviewItem } from '../support/openReviewItem';

/** Shows support a published name that they haven't seen. Returns the profile's next `queuedName`. */
export function queueNewName(
  context: Context,
  writer: Writer,
  { id, published, stageName, queuedName }: EntertainerProfile,
): string | null {
  if (!published || stageName === queuedName) return queuedName;
  openReviewItem(context, writer, {
    actId: id,
    stageName,
    cause: queuedName === null ? 'firstPublication' : 'newStageName',
  });
  return stageName;
}
