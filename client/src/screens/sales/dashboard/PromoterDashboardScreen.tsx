import { isEventClosed, type EventSales, type LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Loaded,
  Screen,
  Skeleton,
} from '../../../components';
import { useAccount } from '../../../provider/account';
import { useNow } from '../../../provider/now';
import { usePromoterEvents, usePromoterSales } from '../../../services/sales/dashboard';
import { useAppNavigation } from '../../navigation';
import { LiveMark } from '../LiveMark';
import { EventRow } from './EventRow';
import { TotalsCard } from './TotalsCard';

function EventGroups({
  events,
  sales = [],
}: {
  events: LiveEvent[];
  sales?: EventSales[];
}): ReactNode {
  const { t } = useTranslation('sales');
  const now = useNow();
  const announced = events.filter(({ status }) => status !== 'draft');
  const groups = [
    ['upcoming', announced.filter((event) => !isEventClosed(event, now)).reverse()],
    ['drafts', events.filter(({ status }) => status === 'draft')],
    ['past', announced.filter((event) => isEventClosed(event, now))],
  ] as const;
  return groups.map(
    ([name, group]) =>
      group.length > 0 && (
        <ListGroup key={name} title={t(`dashboard.${name}`)}>
          {group.map((event) => (
            <EventRow
              key={event.id}
              event={event}
              sales={sales.find(({ id }) => id === event.id)}
            />
          ))}
        </ListGroup>
      ),
  );
}

export function PromoterDashboardScreen(): ReactNode {
  const { t } = useTranslation(['sales', 'common']);
  const navigation = useAppNavigation();
  const { roles, verification } = useAccount();
  const events = usePromoterEvents();
  const sales = usePromoterSales();
  const isPromoter = roles.includes('promoter');
  const lack = isPromoter ? 'empty' : 'noRole';
  const toProfile = {
    label: t('dashboard.noRole.action'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Profile' }),
  };
  const check = verification === 'pending' ? 'pending' : 'unverified';

  return (
    <Screen
      title={t('dashboard.title')}
      offlineText={t('offline')}
      actions={<LiveMark source={sales} />}
      footer={
        isPromoter && (
          <Button
            icon="plus"
            label={t('dashboard.create')}
            onPress={() => navigation.navigate('EventEditor')}
          />
        )
      }
    >
      {isPromoter && verification !== 'verified' && (
        <ListGroup>
          <ListRow
            icon="card-account-details-outline"
            tone="warn"
            title={t(`dashboard.${check}.title`)}
            subtitle={t(`dashboard.${check}.body`)}
            onPress={() => navigation.navigate('Verification')}
          />
        </ListGroup>
      )}
      <Loaded
        source={events}
        skeleton={<Skeleton heights={[230, 200]} />}
        empty={
          <EmptyState
            icon="calendar-star"
            title={t(`dashboard.${lack}.title`)}
            body={t(`dashboard.${lack}.body`)}
            action={isPromoter ? undefined : toProfile}
          />
        }
      >
        {(list) => (
          <>
            {list.some(({ status }) => status !== 'draft') && (
              <Loaded source={sales} skeleton={<Skeleton heights={[230]} />}>
                {(figures) => <TotalsCard sales={figures} events={list} />}
              </Loaded>
            )}
            <EventGroups events={list} sales={sales.data} />
            {events.hasMore && (
              <Button look="quiet" label={t('common:showMore')} onPress={events.loadMore} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
