import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components/layout/TabBar';
import { useUnreadCount } from '../services/chat/unread';
import { useUnreadNotificationCount } from '../services/notifications/notifications';
import { useHeldTickets } from '../services/tickets/heldTickets';
import { routes } from './features';
import { renderTabLayout } from './screenLayout';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Discover', icon: 'compass-outline', activeIcon: 'compass' },
  { name: 'Events', icon: 'ticket-confirmation-outline', activeIcon: 'ticket-confirmation' },
  { name: 'Calendar', icon: 'calendar-month-outline', activeIcon: 'calendar-month' },
  { name: 'Inbox', icon: 'message-text-outline', activeIcon: 'message-text' },
  { name: 'Profile', icon: 'account-outline', activeIcon: 'account' },
] as const;

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  // Saves tickets for offline use without My Tickets having been opened.
  useHeldTickets();
  const badges: Record<string, number> = {
    Inbox: useUnreadCount(),
    Profile: useUnreadNotificationCount(),
  };
  const tabs = TABS.map((tab) => ({
    ...tab,
    label: t(`tabs.${tab.name}`),
    badge: badges[tab.name] ?? 0,
  }));
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderTabLayout}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs}
          activeIndex={state.index}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    >
      {TABS.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={routes[name].screen as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}
