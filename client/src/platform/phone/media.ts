import { File } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';
import type { MediaPlatform } from '../types/media';
import { headerWithoutLocation } from '../videoLocation';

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
      await player.replaceAsync(uri);
      const [frame] = await player.generateThumbnailsAsync([atSeconds]);
      if (!frame) throw new Error('The video has no frame');
      return frame;
    } finally {
      player.release();
    }
  },
};
