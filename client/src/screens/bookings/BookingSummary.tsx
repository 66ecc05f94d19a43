import { formatVenue } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Fact, Pill } from '../../components';
import { useFormat } from '../../locales/format';
import { PartyHeading, type PartyHeadingProps } from './PartyHeading';

export function BookingSummary(props: PartyHeadingProps): ReactNode {
  const { t } = useTranslation('bookings');
  const format = useFormat();
  const { booking, party } = props;
  return (
    <Card>
      <PartyHeading {...props} />
      {party === 'customer' && booking.customerVerified && (
        <Pill icon="check-decagram" tone="trust" label={t('idChecked')} />
      )}
      <Divider />
      <Fact icon="calendar-today" text={format.span(booking, booking.timeZone)} />
      <Fact icon="map-marker" text={formatVenue(booking)} />
      {booking.note ? <Fact icon="text-long" text={booking.note} /> : null}
    </Card>
  );
}
