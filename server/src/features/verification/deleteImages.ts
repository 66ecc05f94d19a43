import type { VerificationSubmission } from '@footlight/domain';
import type { Context } from '../../core/context';

export async function deleteImages(
  context: Context,
  { idImageKey, selfieKey }: VerificationSubmission,
): Promise<void> {
  await Promise.all([idImageKey, selfieKey].map((key) => key && context.port('media').delete(key)));
}
