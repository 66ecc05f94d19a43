import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, ListGroup, ListRow, Loaded, Skeleton, Tappable, Text } from '../../components';
import { IconBadge } from '../../components/text/IconBadge';
import { useFormat } from '../../locales/format';
import { useQueueCounts } from '../../services/admin/queues';
import { useAppNavigation } from '../navigation';
import { ConsolePage } from './ConsolePage';
import type { QueueSection } from './ConsoleSection';
import { QUEUE_SECTIONS, TOOL_SECTIONS } from './sections';
import { useIsDesk } from './useIsDesk';

function QueueTile({ section, count }: { section: QueueSection; count: number }): ReactNode {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <Tappable
      className="w-1/3 p-1.5"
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

/** Takes the sidebar's job in a narrow window. */
function SectionMenu({ counts }: { counts: Partial<Record<string, number>> }): ReactNode {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      {[...QUEUE_SECTIONS, ...TOOL_SECTIONS].map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`sections.${name}`)}
          value={counts[name] ? t('waitingCount', { count: counts[name] }) : undefined}
          onPress={() => navigation.setParams({ section: name, id: undefined })}
        />
      ))}
    </ListGroup>
  );
}

export function Overview(): ReactNode {
  const queueCounts = useQueueCounts(useIsFocused());
  const isDesk = useIsDesk();
  return (
    <ConsolePage>
      {isDesk ? (
        <Loaded source={queueCounts} skeleton={<Skeleton heights={[176, 176]} />}>
          {(counts) => (
            <View className="-m-1.5 flex-row flex-wrap">
              {QUEUE_SECTIONS.map((section) => (
                <QueueTile key={section.name} section={section} count={counts[section.name]} />
              ))}
            </View>
          )}
        </Loaded>
      ) : (
        <SectionMenu counts={queueCounts.data ?? {}} />
      )}
    </ConsolePage>
  );
}
