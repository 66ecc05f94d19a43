import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, Icon, IconButton, Meter, Picture, Tappable, Text } from '../../../components';
import { errorText } from '../../../locales/format';
import type { PhotoUpload } from '../../media/usePhotoUpload';

interface Props {
  upload: PhotoUpload;
  value: string | null;
  onChange(key: string | null): void;
}

export function PosterField({ upload, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('events');
  const label = t(value ? 'editor.changePoster' : 'editor.addPoster');
  return (
    <Field label={t('editor.poster')} error={upload.error ? errorText(upload.error) : undefined}>
      <Picture mediaKey={value} className="aspect-[5/3] rounded-card">
        <Tappable
          aria-label={label}
          disabled={upload.progress !== null}
          onPress={() => void upload.pick().then((key) => key && onChange(key))}
          className={`flex-1 p-3 ${value ? 'items-start justify-end' : 'items-center justify-center'}`}
        >
          <View className="flex-row items-center gap-2 rounded-full bg-scrim px-4 py-2.5">
            <Icon name="image-plus" size={20} tone="white" />
            <Text variant="strong" tone="white">
              {label}
            </Text>
          </View>
        </Tappable>
        {value && (
          <View className="absolute bottom-3 right-3">
            <IconButton
              look="overPicture"
              icon="trash-can-outline"
              label={t('editor.removePoster')}
              onPress={() => onChange(null)}
            />
          </View>
        )}
      </Picture>
      {upload.progress !== null && <Meter label={t('editor.uploading')} share={upload.progress} />}
    </Field>
  );
}
