import { Image } from 'expo-image';
import { CameraType } from 'expo-image-picker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ErrorNotice, Icon } from '../../components';
import type { LocalFile } from '../../ports';
import { useWrite } from '../../services/core/actions';
import { PHOTO_PIXELS, shrinkPhoto } from '../../services/media/photos';
import { pickMedia, type MediaSource } from '../media/pickMedia';

type PhotoName = 'idImage' | 'selfie';

export function PhotoFrame({ name, file }: { name: PhotoName; file?: LocalFile }): ReactNode {
  const { t } = useTranslation('verification');
  const label = t(`steps.${name}.name`);
  return file ? (
    <View className="aspect-[3/2] overflow-hidden rounded-card bg-night">
      <Image
        source={{ uri: file.uri }}
        alt={label}
        accessibilityLabel={label}
        contentFit="contain"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </View>
  ) : (
    <View className="aspect-[3/2] items-center justify-center rounded-card border-2 border-dashed border-edge bg-surface">
      <Icon
        name={name === 'selfie' ? 'face-recognition' : 'card-account-details-outline'}
        size={112}
        tone="slate"
      />
    </View>
  );
}

export function PhotoStep({
  name,
  file,
  isMissing,
  onChange,
}: {
  name: PhotoName;
  file?: LocalFile;
  isMissing: boolean;
  onChange(file: LocalFile): void;
}): ReactNode {
  const { t } = useTranslation('verification');
  const choose = useWrite(
    async (source: MediaSource) => {
      const [photo] = await pickMedia(source, {
        mediaTypes: ['images'],
        cameraType: name === 'selfie' ? CameraType.front : CameraType.back,
      });
      if (photo) onChange(await shrinkPhoto(photo.uri, PHOTO_PIXELS));
    },
    { showsOwnError: true },
  );
  return (
    <>
      <PhotoFrame name={name} file={file} />
      <ErrorNotice error={choose.error ?? (isMissing && !file ? t('photoMissing') : null)} />
      <Button
        look="quiet"
        icon="camera"
        label={t('takePhoto')}
        onPress={() => choose.mutate('camera')}
      />
      <Button
        look="quiet"
        icon="image"
        label={t('choosePhoto')}
        onPress={() => choose.mutate('library')}
      />
    </>
  );
}
