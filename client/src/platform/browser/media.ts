import type { MediaPlatform } from '../types/media';

export const media: MediaPlatform = {
  toSeconds: (seconds) => seconds,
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
