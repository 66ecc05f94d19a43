import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, IconButton, Text } from '../../../components';
import { useAccount } from '../../../provider/account';
import { useAppNavigation } from '../../navigation';
import { VerificationPill } from '../../verification/VerificationPill';

export function ProfileHeader(): ReactNode {
  const { t } = useTranslation('account');
  const { navigate } = useAppNavigation();
  const { displayName, avatarKey, verification } = useAccount();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={displayName} mediaKey={avatarKey} size={68} />
      <View className="flex-1 gap-1">
        <Text variant="section">{displayName}</Text>
        <VerificationPill status={verification} />
      </View>
      <IconButton
        icon="pencil"
        tone="muted"
        label={t('details.title')}
        onPress={() => navigate('PersonalDetails')}
      />
    </View>
  );
}
