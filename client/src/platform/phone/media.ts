import { File } from 'expo-file-system';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import type { MediaPlatform } from '../types/media';
import { headerWithoutLocation } from '../videoLocation';

const LOAD_TIMEOUT_MS = 10_000;

// On iOS `replaceAsync` resolves before the player has the video, and no frame can be read yet.
function loadVideo(player: VideoPlayer, uri: string): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    const rejectLoad = (): void => reject(new Error(`The video at ${uri} failed to load.`));
    timer = setTimeout(rejectLoad, LOAD_TIMEOUT_MS);
    player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') rejectLoad();
    });
    player.replaceAsync(uri).catch(reject);
  }).finally(() => clearTimeout(timer));
}

export const media: MediaPlatform = {
  toSeconds: (milliseconds) => milliseconds / 1000,
  // The picker hands over a copy in the app's cache, so it can be changed in place.
  async videoWithoutLocation(uri) {
    const file = new File(uri).open();
    try {
      const header = await headerWithoutLocation(async (offset, length) => {
        file.offset = offset;
        return file.readBytes(length);
      }, file.size ?? 0);
      if (header) {
        file.offset = header.offset;
        file.writeBytes(header.bytes);
      }
      return uri;
    } finally {
      file.close();
    }
  },
  async videoFrame(uri, atSeconds) {
    const player = createVideoPlayer(null);
    try {
      await loadVideo(player, uri);
      const [frame] = await player.generateThumbnailsAsync([atSeconds]);
      if (!frame) throw new Error(`The video at ${uri} has no frame at ${atSeconds} s.`);
      return frame;
    } finally {
      player.release();
    }
  },
};
