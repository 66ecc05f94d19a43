import { dayIn } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Loaded, LongList, Skeleton } from '../../components';
import { useFormat } from '../../locales/format';
import { useNow } from '../../provider/now';
import { useCalendarEntries } from '../../services/calendar/entries';
import { useAppNavigation } from '../navigation';
import { DayHeading } from './DayHeading';
import { EntryCard } from './EntryCard';

export function Agenda(): ReactNode {
  const { t } = useTranslation('calendar');
  const { timeZone } = useFormat();
  const navigation = useAppNavigation();
  const now = useNow();
  const entries = useCalendarEntries(timeZone);
  const coming = { ...entries, data: entries.data?.filter(({ endAt }) => endAt > now) };
  const empty = (
    <EmptyState
      icon="calendar-star"
      title={t('emptyTitle')}
      body={t('emptyBody')}
      action={{
        label: t('findEvent'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Events' }),
      }}
    />
  );
  return (
    <Loaded
      source={coming}
      empty={empty}
      skeleton={<Skeleton className="px-4" heights={[104, 104, 104]} />}
    >
      {(list) => (
        <LongList
          data={list}
          renderItem={({ item, index }) => (
            <View className="gap-2">
              {item.day !== list[index - 1]?.day && (
                <DayHeading day={item.day} today={dayIn(now, timeZone)} />
              )}
              <EntryCard entry={item} />
            </View>
          )}
        />
      )}
    </Loaded>
  );
}
