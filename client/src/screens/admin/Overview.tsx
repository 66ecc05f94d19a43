import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Loaded, Skeleton, Tappable, Text } from '../../components';
import { IconBadge } from '../../components/text/IconBadge';
import { useFormat } from '../../locales/format';
import { useQueueCounts } from '../../services/admin/queues';
import { useAppNavigation } from '../navigation';
import { ConsolePage } from './ConsolePage';
import type { QueueSection } from './ConsoleSection';
import { QUEUE_SECTIONS } from './queueSections';
import { useIsDesk } from './useIsDesk';

function QueueTile({ section, count }: { section: QueueSection; count: number }): ReactNode {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const isDesk = useIsDesk();
  const navigation = useAppNavigation();
  return (
    <Tappable
      className={`p-1.5 ${isDesk ? 'w-1/3' : 'w-full'}`}
      onPress={() => navigation.setParams({ section: section.name, id: undefined })}
    >
      <Card className="grow">
        <View className="flex-row items-center gap-3">
          <IconBadge name={section.icon} />
          <Text variant="card" className="flex-1">
            {t(`sections.${section.name}`)}
          </Text>
          <Icon name="chevron-right" />
        </View>
        <View className="flex-row items-baseline gap-2">
          <Text variant="hero" tabular>
            {format.number(count)}
          </Text>
          <Text variant="label" tone={count > 0 ? 'warn' : 'good'}>
            {t(count > 0 ? 'overview.waiting' : 'overview.clear')}
          </Text>
        </View>
        <Text variant="caption">{t(`overview.descriptions.${section.name}`)}</Text>
      </Card>
    </Tappable>
  );
}

export function Overview(): ReactNode {
  const queueCounts = useQueueCounts(useIsFocused());
  return (
    <ConsolePage>
      <Loaded source={queueCounts} skeleton={<Skeleton heights={[176, 176]} />}>
        {(counts) => (
          <View className="-m-1.5 flex-row flex-wrap">
            {QUEUE_SECTIONS.map((section) => (
              <QueueTile key={section.name} section={section} count={counts[section.name]} />
            ))}
          </View>
        )}
      </Loaded>
    </ConsolePage>
  );
}
