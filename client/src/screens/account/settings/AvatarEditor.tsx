import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { askToConfirm, Avatar, Button, ErrorNotice } from '../../../components';
import { useAccount } from '../../../provider/account';
import { useAction } from '../../../services/core/actions';
import { usePhotoUpload } from '../../media/usePhotoUpload';

export function AvatarEditor(): ReactNode {
  const { t } = useTranslation('account');
  const { displayName, avatarKey } = useAccount();
  const upload = usePhotoUpload({ audience: 'public' });
  const save = useAction('account', 'setAvatar', { showsOwnError: true });
  const change = async (): Promise<void> => {
    const key = await upload.pick();
    if (key) save.mutate({ key });
  };
  const remove = async (): Promise<void> => {
    const question = {
      title: t('photo.removeTitle'),
      body: t('photo.removeBody'),
      confirmLabel: t('photo.remove'),
    };
    if (await askToConfirm(question)) save.mutate({ key: null });
  };
  return (
    <>
      <View className="items-center gap-3 py-2">
        <Avatar name={displayName} mediaKey={avatarKey} size={112} />
        <View className="flex-row flex-wrap justify-center gap-2">
          <Button
            look="quiet"
            icon="camera"
            label={t(avatarKey ? 'photo.change' : 'photo.add')}
            needsNetwork
            isBusy={upload.progress !== null || save.isPending}
            onPress={change}
          />
          {avatarKey && (
            <Button look="link" label={t('photo.remove')} needsNetwork onPress={remove} />
          )}
        </View>
      </View>
      <ErrorNotice error={upload.error ?? save.error} />
    </>
  );
}
