import { MAX_VIDEO_SECONDS } from '../core';
import { actsRefusal } from './actions';

/** Whole seconds count, since a clip trimmed to a minute often runs a frame over. */
export function requireShortVideo(seconds: number | null): void {
  if (!seconds || !Number.isFinite(seconds)) throw actsRefusal('videoUnreadable');
  if (Math.round(seconds) > MAX_VIDEO_SECONDS)
    throw actsRefusal('videoTooLong', { seconds: MAX_VIDEO_SECONDS });
}
