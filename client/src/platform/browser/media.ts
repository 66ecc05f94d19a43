import type { MediaPlatform } from '../types/media';
import { headerWithoutLocation } from '../videoLocation';

export const media: MediaPlatform = {
  toSeconds: (seconds) => seconds,
  async videoWithoutLocation(uri) {
    const file = await (await fetch(uri)).blob();
    const header = await headerWithoutLocation(
      async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      file.size,
    );
    if (!header) return uri;
    const { offset, bytes } = header;
    return URL.createObjectURL(
      new Blob([file.slice(0, offset), bytes, file.slice(offset + bytes.length)], {
        type: file.type,
      }),
    );
  },
  async videoFrame(uri, atSeconds) {
    const video = document.createElement('video');
    await new Promise((onseeked, onerror) =>
      Object.assign(video, {
        onseeked,
        onerror,
        muted: true,
        preload: 'auto',
        src: uri,
        currentTime: atSeconds,
      }),
    );
    const canvas = Object.assign(document.createElement('canvas'), {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return canvas.toDataURL('image/jpeg');
  },
};
