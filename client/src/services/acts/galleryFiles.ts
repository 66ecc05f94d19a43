import { commonRefusal, MAX_VIDEO_BYTES, mediaKey, requireShortVideo } from '@footlight/domain';
import { randomUUID } from 'expo-crypto';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { MediaPlatform } from '../../platform/types/media';
import { PHOTO_PIXELS, shrinkPhoto, THUMB_PIXELS } from '../media/photos';
import type { Upload } from '../media/uploadThen';

const VIDEO_ENDINGS: Record<string, string> = {
  'video/mp4': 'mp4',
  'video/x-m4v': 'mp4',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
};

/** What is stored for one picked photo or video. A video is checked here, before any of it is sent. */
export async function galleryFiles(
  media: MediaPlatform,
  ownerId: string,
  { uri, type, mimeType = 'video/mp4', fileSize = 0, duration }: ImagePickerAsset,
): Promise<{ main: Upload; thumb?: Upload }> {
  const newKey = (ending: string): string =>
    mediaKey({ audience: 'public', ownerId, fileName: `${randomUUID()}.${ending}` });
  const thumbOf = async (source: Parameters<typeof shrinkPhoto>[0]): Promise<Upload> => ({
    file: await shrinkPhoto(source, THUMB_PIXELS),
    key: newKey('jpg'),
    weight: 0.1,
  });
  if (type !== 'video') {
    const file = await shrinkPhoto(uri, PHOTO_PIXELS);
    return { main: { file, key: newKey('jpg'), weight: 0.9 }, thumb: await thumbOf(file.uri) };
  }

  const ending = VIDEO_ENDINGS[mimeType];
  const seconds = media.toSeconds(duration ?? 0);
  if (!ending) throw commonRefusal('fileUnsupported');
  if (fileSize > MAX_VIDEO_BYTES)
    throw commonRefusal('fileTooLarge', { megabytes: MAX_VIDEO_BYTES / 2 ** 20 });
  requireShortVideo(seconds);
  return {
    main: {
      file: { uri: await media.videoWithoutLocation(uri), contentType: mimeType },
      key: newKey(ending),
      weight: 0.9,
    },
    // A video whose frame can't be read still plays; its tile shows the stage lights.
    thumb: await media
      .videoFrame(uri, Math.min(1, seconds / 2))
      .then(thumbOf)
      .catch(() => undefined),
  };
}
