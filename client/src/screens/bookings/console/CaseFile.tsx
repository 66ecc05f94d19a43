import { bookingStateAt, type Booking } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListGroup, ListRow, Notice } from '../../../components';
import { useAccount } from '../../../provider/account';
import { useNow } from '../../../provider/now';
import { useAppNavigation } from '../../navigation';
import { ChatEvidence } from '../../support/ChatEvidence';
import { BookingSummary } from '../BookingSummary';
import { PriceCard } from '../PriceCard';
import { Remarks } from '../Remarks';
import { Timeline } from '../Timeline';
import { usePartyName } from '../usePartyName';
import { DecisionForm } from './DecisionForm';
import { SplitRows } from './SplitRows';

const COLUMN = 'shrink grow basis-[300px] gap-3';

/** A booking as support sees it: the facts on one side and the decision on the other. */
export function CaseFile({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const { navigate } = useAppNavigation();
  const getPartyName = usePartyName();
  const now = useNow();
  const isOwnCase = booking.partyIds.includes(useAccount().id);
  const isDisputed = booking.state === 'disputed';
  return (
    <View className="flex-row flex-wrap gap-3">
      <View className={COLUMN}>
        <BookingSummary
          booking={booking}
          party="entertainer"
          state={bookingStateAt(booking, now)}
        />
        <ListGroup>
          {(['customer', 'entertainer'] as const).map((side) => (
            <ListRow
              key={side}
              icon="account-search-outline"
              title={getPartyName(booking, side)}
              value={t(`console.${side}`)}
              onPress={() => navigate('LookUp', { id: booking[`${side}Id`] })}
            />
          ))}
        </ListGroup>
        <Timeline booking={booking} viewer="admin" now={now} />
        <PriceCard price={booking} side="customer" />
        {isDisputed && !isOwnCase && <ChatEvidence bookingId={booking.id} />}
      </View>
      <View className={COLUMN}>
        <Remarks booking={booking} />
        {isDisputed &&
          (isOwnCase ? (
            <Notice icon="account-alert" tone="warn" text={t('errors.ownCase')} />
          ) : (
            <DecisionForm booking={booking} />
          ))}
        {booking.decision && (
          <Card>
            <SplitRows booking={booking} refundPercent={booking.decision.refundPercent} />
          </Card>
        )}
      </View>
    </View>
  );
}
