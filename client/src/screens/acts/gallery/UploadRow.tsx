import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Meter, Text } from '../../../components';
import { errorText } from '../../../locales/format';
import { useGalleryUploads, type GalleryUpload } from '../../../services/acts/galleryUploads';
import { isPassing } from '../../../services/core/refusals';

export function UploadRow({ upload }: { upload: GalleryUpload }): ReactNode {
  const { t } = useTranslation('acts');
  const { retry, dismiss } = useGalleryUploads();
  const { asset, error, progress } = upload;
  const isVideo = asset.type === 'video';
  const name = asset.fileName ?? t(isVideo ? 'media.video' : 'media.photo');
  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="h-11 w-11 items-center justify-center overflow-hidden rounded-control bg-tint">
        <Icon name={isVideo ? 'movie-outline' : 'image-outline'} />
        {!isVideo && asset.width > 0 && (
          <Image source={{ uri: asset.uri }} alt="" style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View className="flex-1 gap-1">
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        {error ? (
          <Text role="alert" variant="caption" tone="accent-ink">
            {errorText(error)}
          </Text>
        ) : (
          <Meter label={t('media.uploading', { name })} share={progress} />
        )}
      </View>
      {error && (
        <View className="-mr-2 flex-row">
          {isPassing(error) && (
            <IconButton
              look="quiet"
              icon="refresh"
              label={t('media.retry', { name })}
              onPress={() => retry(upload)}
            />
          )}
          <IconButton
            icon="close"
            label={t('media.dismiss', { name })}
            onPress={() => dismiss(upload)}
          />
        </View>
      )}
    </View>
  );
}
