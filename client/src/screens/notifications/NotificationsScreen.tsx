import type { AppNotification } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Loaded, LongList, Screen, Skeleton } from '../../components';
import { useNow } from '../../provider/now';
import { useAction } from '../../services/core/actions';
import {
  useMarkNotificationRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../services/notifications/notifications';
import { useAppNavigation } from '../navigation';
import { NotificationCard } from './NotificationCard';
import { useOpenPath } from './openPath';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const openPath = useOpenPath();
  const now = useNow();
  const notifications = useNotifications();
  const hasUnread = useUnreadNotificationCount() > 0;
  const markRead = useMarkNotificationRead();
  const markAllRead = useAction('notifications', 'markAllRead');
  const open = ({ id, path, readAt }: AppNotification): void => {
    if (!readAt) markRead.mutate(id);
    openPath(path);
  };
  const actions = (
    <>
      {hasUnread && (
        <IconButton
          icon="check-all"
          label={t('markAllRead')}
          disabled={markAllRead.isPending}
          onPress={() => markAllRead.mutate({})}
        />
      )}
      <IconButton
        icon="tune-variant"
        label={t('choices.title')}
        onPress={() => navigation.navigate('NotificationChoices')}
      />
    </>
  );
  const empty = (
    <EmptyState
      icon="bell-outline"
      title={t('empty.title')}
      body={t('empty.body')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
      }}
    />
  );
  return (
    <Screen title={t('title')} scrolls={false} actions={actions}>
      <Loaded
        source={notifications}
        empty={empty}
        skeleton={<Skeleton className="px-4" heights={[96, 96, 96]} />}
      >
        {(items) => (
          <LongList
            data={items}
            onEndReached={notifications.loadMore}
            renderItem={({ item }) => (
              <NotificationCard notification={item} now={now} onPress={() => open(item)} />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
