import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge, IconButton } from '../../components';
import { useUnreadNotificationCount } from '../../services/notifications/notifications';
import { useAppNavigation } from '../navigation';

export function NotificationsButton(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const navigation = useAppNavigation();
  const count = useUnreadNotificationCount();
  return (
    <View>
      <IconButton
        look="surface"
        icon={count ? 'bell' : 'bell-outline'}
        label={count ? `${t('title')}, ${t('common:unread', { count })}` : t('title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <View aria-hidden className="absolute -right-1 -top-1" style={{ pointerEvents: 'none' }}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}
