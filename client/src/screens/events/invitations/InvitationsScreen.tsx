import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, LongList, Screen, Skeleton } from '../../../components';
import { useReceivedInvitations } from '../../../services/events/lineup';
import { useAppNavigation } from '../../navigation';
import { InvitationCard } from './InvitationCard';

export function InvitationsScreen(): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const received = useReceivedInvitations();
  const empty = (
    <EmptyState
      icon="email-open-outline"
      title={t('invitations.none.title')}
      body={t('invitations.none.body')}
      action={{ label: t('invitations.none.action'), onPress: () => navigation.popTo('Studio') }}
    />
  );
  return (
    <Screen title={t('invitations.title')} scrolls={false}>
      <Loaded
        source={received}
        empty={empty}
        skeleton={<Skeleton className="px-4" heights={[200, 200]} />}
      >
        {(invitations) => (
          <LongList
            data={invitations}
            renderItem={({ item }) => <InvitationCard invitation={item} />}
            onEndReached={received.loadMore}
          />
        )}
      </Loaded>
    </Screen>
  );
}
