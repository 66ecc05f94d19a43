import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Segments } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useBooking, useDisputes } from '../../../services/bookings/bookings';
import type { SectionProps } from '../../admin/ConsoleSection';
import { ListAndDetail } from '../../admin/ListAndDetail';
import { usePartyName } from '../usePartyName';
import { CaseFile } from './CaseFile';

const VIEWS = ['open', 'decided'] as const;

function OpenCase({ id }: { id: string }): ReactNode {
  return (
    <Loaded source={useBooking(id, false)}>{(booking) => <CaseFile booking={booking} />}</Loaded>
  );
}

export function DisputesSection(props: SectionProps): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'console' });
  const { money } = useFormat();
  const nameOf = usePartyName();
  const [view, setView] = useState<(typeof VIEWS)[number]>('open');
  return (
    <ListAndDetail
      {...props}
      source={useDisputes(view)}
      header={
        <Segments
          options={VIEWS.map((value) => ({ value, label: t(value) }))}
          value={view}
          onChange={(chosen) => setView(chosen)}
        />
      }
      empty={
        <EmptyState
          icon="scale-balance"
          tone="good"
          title={t('emptyTitle')}
          body={t('emptyBody')}
        />
      }
      rowOf={(booking) => ({
        title: t('parties', {
          customer: nameOf(booking, 'customer'),
          act: nameOf(booking, 'entertainer'),
        }),
        subtitle: booking.reason,
        value: money(booking.totalCents, booking.currency),
      })}
      renderDetail={(id) => <OpenCase id={id} />}
    />
  );
}
