import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { ErrorNotice, IconButton, Meter, Picture, Text, useTheme } from '../../components';
import { useIsOnline } from '../../provider/online';
import type { Outbox } from '../../services/chat/outbox';
import { usePhotoUpload } from '../media/usePhotoUpload';

export function Composer({
  conversationId,
  outbox,
}: {
  conversationId: string;
  outbox: Outbox;
}): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const photo = usePhotoUpload({ audience: 'chat', conversationId });
  const { body, imageKey } = outbox.draft;
  const isReady = isOnline && photo.progress === null;
  const attachPhoto = async (): Promise<void> => {
    const key = await photo.pick();
    if (key) outbox.edit({ imageKey: key });
  };
  return (
    <View className="gap-2">
      <ErrorNotice error={outbox.refusal ?? photo.error} />
      {photo.progress !== null && <Meter label={t('photo')} share={photo.progress} />}
      {imageKey && (
        <View className="flex-row items-center gap-1">
          <Picture mediaKey={imageKey} label={t('photo')} className="h-16 w-16 rounded-control" />
          <IconButton
            icon="close"
            label={t('removePhoto')}
            onPress={() => outbox.edit({ imageKey: undefined })}
          />
        </View>
      )}
      <View className="flex-row items-end gap-2">
        <IconButton
          look="quiet"
          icon="image-outline"
          label={t('addPhoto')}
          disabled={!isReady}
          onPress={attachPhoto}
        />
        <TextInput
          multiline
          aria-label={t('message')}
          placeholder={t('message')}
          placeholderTextColor={colors.muted}
          value={body}
          onChangeText={(text) => outbox.edit({ body: text })}
          // A native multiline input grows with its text. A textarea needs `field-sizing` for that.
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-3xl border border-edge bg-canvas px-4 py-2.5 font-regular text-[16px] leading-[22px] text-ink web:[field-sizing:content]"
        />
        <IconButton
          look="main"
          icon="send"
          label={t('send')}
          disabled={!isReady || (!body.trim() && !imageKey)}
          onPress={outbox.send}
        />
      </View>
      {!isOnline && (
        <Text variant="caption" className="text-center">
          {t('common:offline.action')}
        </Text>
      )}
    </View>
  );
}
