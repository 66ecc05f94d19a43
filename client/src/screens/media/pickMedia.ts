import { commonRefusal } from '@footlight/domain';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import i18next from 'i18next';
import { askToConfirm } from '../../components';

const SOURCES = {
  library: { ask: requestMediaLibraryPermissionsAsync, launch: launchImageLibraryAsync },
  camera: { ask: requestCameraPermissionsAsync, launch: launchCameraAsync },
};
export type MediaSource = keyof typeof SOURCES;

/** Empty when the person backs out, or has denied access and is pointed to Settings. */
export async function pickMedia(
  source: MediaSource,
  options: ImagePickerOptions,
): Promise<ImagePickerAsset[]> {
  const { ask, launch } = SOURCES[source];
  if ((await ask()).granted) {
    const { assets } = await launch(options).catch(() => {
      throw commonRefusal('fileUnsupported');
    });
    return assets ?? [];
  }
  const question = {
    title: i18next.t(`acts:access.${source}.title`),
    body: i18next.t(`acts:access.${source}.body`),
    confirmLabel: i18next.t('openSettings'),
  };
  if (await askToConfirm(question)) await openSettings();
  return [];
}
