import { earningOf, type Earning } from '@footlight/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListGroup, Loaded, Notice, Screen, Skeleton } from '../../components';
import { useFormat } from '../../locales/format';
import { useAction } from '../../services/core/actions';
import { useEarnings, useSentPayouts } from '../../services/payments/earnings';
import { usePayoutAccount } from '../../services/payments/payoutAccount';
import { useAppNavigation, type ScreenProps } from '../navigation';
import { EarningList } from './EarningList';
import { EarningsSummary } from './EarningsSummary';
import { LinkAccountButton, PayoutAccountRow } from './PayoutAccountRow';

const SECTIONS: ['failed' | 'waiting' | 'scheduled' | 'upcoming', Earning['status'][]][] = [
  ['failed', ['failed']],
  ['waiting', ['account', 'verification', 'held']],
  ['scheduled', ['scheduled', 'sending']],
  ['upcoming', ['upcoming']],
];

export function EarningsScreen({ route }: ScreenProps<'Earnings'>): ReactNode {
  const { t } = useTranslation(['payments', 'common']);
  const navigation = useAppNavigation();
  const account = usePayoutAccount();
  const earnings = useEarnings(account.standing, useFormat().timeZone);
  const sent = useSentPayouts();
  const { mutate: confirmLink, isPending: isConfirming } = useAction(
    'payments',
    'confirmPayoutLink',
  );
  const returned = route.params?.returned;
  useEffect(() => {
    if (returned) confirmLink({});
  }, [returned, confirmLink]);

  const needsAccount = account.data === null && !isConfirming;
  const needsVerifying = earnings.data?.pending.some(({ status }) => status === 'verification');
  const footer = needsVerifying ? (
    <Button label={t('earnings.verify')} onPress={() => navigation.navigate('Verification')} />
  ) : (
    needsAccount && <LinkAccountButton look="main" />
  );
  const accountCard = account.data ? (
    <ListGroup>
      <PayoutAccountRow account={account.data} />
    </ListGroup>
  ) : (
    needsAccount && (
      <Notice
        icon="bank-off-outline"
        tone="warn"
        title={t('account.missing')}
        text={t('account.why')}
      />
    )
  );

  return (
    <Screen title={t('earnings.title')} footer={footer}>
      <Loaded source={earnings} skeleton={<Skeleton heights={[320, 64, 180]} />}>
        {({ pending, months }) => (
          <>
            {pending.length === 0 && sent.data?.length === 0 ? (
              <EmptyState
                icon="cash-multiple"
                title={t('earnings.emptyTitle')}
                body={t('earnings.emptyBody')}
              />
            ) : (
              <EarningsSummary pending={pending} months={months} />
            )}
            {accountCard}
            {SECTIONS.map(([name, statuses]) => (
              <EarningList
                key={name}
                title={t(`earnings.sections.${name}`)}
                earnings={pending.filter(({ status }) => statuses.includes(status))}
              />
            ))}
            <Loaded source={sent} skeleton={<Skeleton heights={[180]} />}>
              {(payouts) => (
                <EarningList
                  title={t('earnings.sections.sent')}
                  earnings={payouts.map((payout) => earningOf(payout, account.standing))}
                />
              )}
            </Loaded>
            {sent.hasMore && (
              <Button look="quiet" label={t('common:showMore')} onPress={sent.loadMore} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
