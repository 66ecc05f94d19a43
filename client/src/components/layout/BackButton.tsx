import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../button/IconButton';

export function BackButton({
  onPress,
  look,
}: {
  onPress?(): void;
  look?: 'overPicture';
}): ReactNode {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  return (
    <IconButton
      icon="arrow-left"
      label={t('back')}
      look={look}
      onPress={onPress ?? (() => navigation?.goBack())}
    />
  );
}
