import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Tappable, Text } from '../../components';
import { ConsolePage } from '../admin/ConsolePage';
import type { ConsoleSection } from '../admin/ConsoleSection';
import { useAppNavigation } from '../navigation';

function QueueTile({
  name,
  icon,
  title,
  useWaiting,
}: ConsoleSection & { useWaiting(): number }): ReactNode {
  const { t } = useTranslation('support');
  const navigation = useAppNavigation();
  const count = useWaiting();
  return (
    <Tappable
      className="min-w-[200px] grow basis-[30%]"
      onPress={() => navigation.setParams({ section: name, id: undefined })}
    >
      <Card>
        <View className="flex-row items-center gap-2">
          <Icon name={icon} />
          <Text variant="card" className="flex-1">
            {title()}
          </Text>
          <Icon name="chevron-right" />
        </View>
        <Text variant="hero" tabular>
          {count}
        </Text>
        <Text variant="label" tone={count ? 'warn' : 'good'}>
          {t(count ? 'overview.waiting' : 'overview.clear')}
        </Text>
      </Card>
    </Tappable>
  );
}

export function overviewOf(sections: ConsoleSection[]): () => ReactNode {
  return function Overview() {
    return (
      <ConsolePage>
        <View className="flex-row flex-wrap gap-3">
          {sections.map(
            ({ useWaiting, ...section }) =>
              useWaiting && <QueueTile key={section.name} {...section} useWaiting={useWaiting} />,
          )}
        </View>
      </ConsolePage>
    );
  };
}
