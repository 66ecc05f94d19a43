import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, EmptyState, Loaded, LongList, Screen, Segments, Skeleton } from '../../components';
import { useAccount } from '../../provider/account';
import { useNow } from '../../provider/now';
import { SHELVES, useOwnBookings, type Shelf } from '../../services/bookings/bookings';
import { useAppNavigation, type ScreenProps } from '../navigation';
import { BookingCard } from './BookingCard';
import { nextTask } from './nextTask';

const SIDES = ['customer', 'entertainer'] as const;

export function BookingsScreen({ route }: ScreenProps<'Bookings'>): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'list' });
  const navigation = useAppNavigation();
  const now = useNow();
  const side = route.params?.side === 'entertainer' ? 'entertainer' : 'customer';
  const hasBothSides = useAccount().roles.includes('entertainer') || side === 'entertainer';
  const [shelf, setShelf] = useState<Shelf>('open');
  const source = useOwnBookings(side, shelf);
  const nextStep = {
    customer: {
      label: t('findAct'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
    },
    entertainer: { label: t('openStudio'), onPress: () => navigation.navigate('Studio') },
  };
  return (
    <Screen title={t('title')} scrolls={false}>
      <View className="gap-1 px-4 pb-1">
        {hasBothSides && (
          <Segments
            options={SIDES.map((value) => ({ value, label: t(`sides.${value}`) }))}
            value={side}
            onChange={(chosen) => navigation.setParams({ side: chosen })}
          />
        )}
        <View className="flex-row flex-wrap gap-x-2">
          {SHELVES.map((each) => (
            <Chip
              key={each}
              label={t(`shelves.${each}`)}
              isSelected={each === shelf}
              onPress={() => setShelf(each)}
            />
          ))}
        </View>
      </View>
      <Loaded
        source={source}
        skeleton={<Skeleton className="px-4 pt-1" heights={[162, 118, 118]} />}
        empty={
          <EmptyState
            icon="calendar-star"
            title={t(`empty.${shelf}`)}
            body={t(`empty.${side}`)}
            action={nextStep[side]}
          />
        }
      >
        {(bookings) => {
          const waiting = bookings.filter((booking) => nextTask(booking, side, now));
          return (
            <LongList
              key={side + shelf}
              data={[...new Set([...waiting, ...bookings])]}
              onEndReached={source.loadMore}
              renderItem={({ item }) => <BookingCard booking={item} side={side} now={now} />}
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
