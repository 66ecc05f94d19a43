import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Avatar, Button, CountBadge, Icon, Tappable, Text } from '../../components';
import { useAccount } from '../../provider/account';
import { useQueueCounts } from '../../services/admin/queues';
import { useAppNavigation } from '../navigation';
import type { ConsoleSection } from './ConsoleSection';

interface Props {
  sections: ConsoleSection[];
  selected: ConsoleSection;
}

export function Sidebar({ sections, selected }: Props): ReactNode {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { displayName, avatarKey } = useAccount();
  const counts: Partial<Record<string, number>> = useQueueCounts(useIsFocused()).data ?? {};
  return (
    <View className="w-[248px] gap-4 bg-surface p-3">
      <View className="px-3 pt-3">
        <Text variant="section">Footlight</Text>
        <Text variant="label" tone="accent-ink">
          {t('title')}
        </Text>
      </View>
      <ScrollView>
        <View role="tablist" className="gap-1">
          {sections.map(({ name, icon }) => (
            <Tappable
              key={name}
              role="tab"
              aria-selected={name === selected.name}
              onPress={() => navigation.setParams({ section: name, id: undefined })}
              className={`min-h-11 flex-row items-center gap-3 rounded-control px-3 ${name === selected.name ? 'bg-tint' : 'bg-transparent'}`}
            >
              <Icon name={icon} tone={name === selected.name ? 'accent-ink' : 'muted'} />
              <Text variant="strong" className="flex-1">
                {t(`sections.${name}`)}
              </Text>
              <CountBadge count={counts[name] ?? 0} />
            </Tappable>
          ))}
        </View>
      </ScrollView>
      <View className="flex-row items-center gap-3 px-2">
        <Avatar name={displayName} mediaKey={avatarKey} size={36} />
        <Text variant="strong" className="flex-1">
          {displayName}
        </Text>
      </View>
      <Button
        look="quiet"
        label={t('leave')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Profile' })}
      />
    </View>
  );
}
