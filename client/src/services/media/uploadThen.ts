import type { LocalFile, MediaStore } from '../../ports';
import { isPassing, toRefusal } from '../core/refusals';

export interface Upload {
  file: LocalFile;
  key: string;
  /** Its part of the progress bar. The parts add up to 1. */
  weight: number;
}

/** Stores the files and only then tells the server, so that no record ever lacks its file. */
export async function uploadThen<Answer>(
  store: MediaStore,
  uploads: Upload[],
  onProgress: (share: number) => void,
  attach: () => Promise<Answer>,
): Promise<Answer> {
  let done = 0;
  let isAttaching = false;
  try {
    for (const { file, key, weight } of uploads) {
      await store.upload(file, key, (share) => onProgress(done + share * weight));
      done += weight;
    }
    isAttaching = true;
    return await attach();
  } catch (error) {
    // A call that got no answer may have committed, and its files must then stay.
    if (!isAttaching || !isPassing(toRefusal(error)))
      await Promise.allSettled(uploads.map(({ key }) => store.delete(key)));
    throw error;
  }
}
