import { bundleTickets } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Loaded, LongList, Screen, Segments, Skeleton } from '../../components';
import { useNow } from '../../provider/now';
import { useHeldTickets } from '../../services/tickets/heldTickets';
import { useAppNavigation } from '../navigation';
import { BundleCard } from './BundleCard';

const PERIODS = ['upcoming', 'past'] as const;
type Period = (typeof PERIODS)[number];

export function MyTicketsScreen(): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useAppNavigation();
  const now = useNow();
  const held = useHeldTickets();
  const [period, setPeriod] = useState<Period>('upcoming');
  return (
    <Screen title={t('mine.title')} offlineText={t('mine.offline')} scrolls={false}>
      <View className="px-4 pb-2">
        <Segments<Period>
          options={PERIODS.map((value) => ({ value, label: t(`mine.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <Loaded source={held} skeleton={<Skeleton heights={[250, 250]} className="px-4 pt-1" />}>
        {(tickets) => (
          <LongList
            key={period}
            data={bundleTickets(tickets, now).filter(
              ({ isUpcoming }) => isUpcoming === (period === 'upcoming'),
            )}
            renderItem={({ item }) => <BundleCard bundle={item} now={now} />}
            ListEmptyComponent={
              <EmptyState
                icon="ticket-confirmation-outline"
                title={t(`mine.empty.${period}.title`)}
                body={t(`mine.empty.${period}.body`)}
                action={{
                  label: t('findEvents'),
                  onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
                }}
              />
            }
            ListFooterComponent={
              held.hasMore ? (
                <Button
                  needsNetwork
                  look="link"
                  label={t('showMore', { ns: 'common' })}
                  onPress={held.loadMore}
                />
              ) : null
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
