import { commonRefusal } from '@footlight/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageSource } from '../../platform/types/media';
import type { LocalFile } from '../../ports';

export const PHOTO_PIXELS = 1600;
export const THUMB_PIXELS = 640;

/** A new JPEG drawn from the pixels alone, so the original's location data is left behind. */
export async function shrinkPhoto(source: ImageSource, longestSide: number): Promise<LocalFile> {
  try {
    const editor = ImageManipulator.manipulate(source);
    const original = await editor.renderAsync();
    const scale = longestSide / Math.max(original.width, original.height);
    const side = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
    const image =
      scale < 1
        ? await editor
            .resize({ width: side(original.width), height: side(original.height) })
            .renderAsync()
        : original;
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.82 });
    return { uri, contentType: 'image/jpeg' };
  } catch {
    throw commonRefusal('fileUnsupported');
  }
}
