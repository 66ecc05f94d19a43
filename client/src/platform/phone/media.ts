import { createVideoPlayer } from 'expo-video';
import type { MediaPlatform } from '../types/media';

export const media: MediaPlatform = {
  toSeconds: (milliseconds) => milliseconds / 1000,
  async videoFrame(uri, atSeconds) {
    const player = createVideoPlayer(null);
    try {
      await player.replaceAsync(uri);
      const [frame] = await player.generateThumbnailsAsync([atSeconds]);
      if (!frame) throw new Error('The video has no frame');
      return frame;
    } finally {
      player.release();
    }
  },
};
