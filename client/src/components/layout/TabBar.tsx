import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tappable } from '../button/Tappable';
import { CountBadge } from '../text/CountBadge';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

interface Props {
  tabs: { name: string; label: string; icon: IconName; activeIcon: IconName; badge: number }[];
  activeIndex: number;
  onSelect(name: string): void;
}

export function TabBar({ tabs, activeIndex, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-surface" style={{ paddingBottom: Math.max(insets.bottom, 6) }}>
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {tabs.map(({ name, label, icon, activeIcon, badge }, index) => {
          const isActive = index === activeIndex;
          const tone = isActive ? 'accent-ink' : 'muted';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={isActive}
              aria-label={badge ? `${label}, ${t('unread', { count: badge })}` : label}
              onPress={() => onSelect(name)}
              className="min-h-14 flex-1 items-center justify-center gap-0.5"
            >
              <Icon name={isActive ? activeIcon : icon} size={24} tone={tone} />
              <Text variant="tiny" tone={tone} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
              <View className="absolute left-1/2 top-1 ml-1">
                <CountBadge count={badge} />
              </View>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
