import { maskContacts, newBooking } from '@footlight/domain';

import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice, Screen, Steps, useLeaveGuard } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useAccount } from '../../../provider/account';
import { useRuntime } from '../../../provider/runtime';
import type { Offer } from '../../../services/bookings/offer';
import { useSendRequest } from '../../../services/bookings/useSendRequest';
import { useAppNavigation } from '../../navigation';
import { BookingSummary } from '../BookingSummary';
import { PriceCard } from '../PriceCard';
import { TermsNotice } from '../TermsNotice';
import { useRequestForm, type Preset } from './useRequestForm';
import { WhenStep } from './WhenStep';
import { WhereStep } from './WhereStep';

const STEPS = [
  { name: 'when', fields: ['day', 'startMin', 'endMin'] },
  { name: 'where', fields: ['street', 'eventType', 'note'] },
  { name: 'check', fields: [] },
] as const;

export function RequestSteps({ offer, preset }: { offer: Offer; preset: Preset }): ReactNode {
  const { t } = useTranslation(['bookings', 'common']);
  const { money } = useFormat();
  const navigation = useAppNavigation();
  const customer = useAccount();
  const { currency } = useRuntime().settings;
  const draft = useRequestForm(offer, preset);
  const { form, act, service, city, span, now, timeRefusal, venueRefusal } = draft;
  const [street, eventType, note] = useWatch({
    control: form.control,
    name: ['street', 'eventType', 'note'],
  });
  const send = useSendRequest();
  const release = useLeaveGuard(form.formState.isDirty);

  const [index, setIndex] = useState(0);
  const step = STEPS[index] ?? STEPS[0];
  const eventId = offer.event?.id;

  const preview =
    service &&
    span &&
    newBooking(
      {
        id: 'preview',
        customer,
        act,
        service,
        city,
        span,
        eventType,
        currency,
        venueAddress: street.trim(),
        note:
          step.name === 'check' ? maskContacts(note.trim(), (customer.city ?? city).country) : '',
        eventId: eventId ?? null,
      },
      now,
    );
  const total = preview && money(preview.totalCents, currency);

  function goTo(next: number): void {
    send.reset();
    setIndex(next);
  }

  async function goOn(): Promise<void> {
    const isFilled = await form.trigger(step.fields);
    if (isFilled && !timeRefusal && !(step.name === 'where' && venueRefusal)) goTo(index + 1);
  }

  function submit(): void {
    if (!preview) return;
    send.mutate(
      {
        street,
        eventType,
        note,
        eventId,
        serviceId: preview.serviceId,
        cityId: city.id,
        startAt: preview.startAt.toISOString(),
        endAt: preview.endAt.toISOString(),
        shownTotalCents: preview.totalCents,
      },
      {
        onSuccess({ bookingId }) {
          release();

          navigation.replace('BookingDetail', { bookingId });
        },
      },
    );
  }

  const { day, startMin, endMin } = form.formState.errors;
  const footer = (
    <>
      <ErrorNotice
        error={
          send.error ?? timeRefusal ?? ((day ?? startMin ?? endMin) && t('request.missing.time'))
        }
      />
      {step.name === 'check' ? (
        <Button
          needsNetwork
          label={t('request.send', { total })}
          disabled={!preview}
          isBusy={send.isPending}
          onPress={submit}
        />
      ) : (
        <Button
          label={total && !timeRefusal ? t('request.continue', { total }) : t('common:continue')}
          onPress={goOn}
        />
      )}
    </>
  );

  return (
    <Screen
      key={step.name}
      title={t('request.titleFor', { name: act.stageName })}
      onBack={index > 0 ? () => goTo(index - 1) : undefined}
      footer={footer}
    >
      <Steps names={STEPS.map(({ name }) => t(`request.steps.${name}`))} current={index} />
      {step.name === 'when' && <WhenStep draft={draft} />}
      {step.name === 'when' && preview && !timeRefusal && (
        <PriceCard price={preview} side="customer" />
      )}
      {step.name === 'where' && <WhereStep draft={draft} />}
      {step.name === 'check' && preview && (
        <>
          <BookingSummary booking={preview} party="entertainer" />
          <PriceCard price={preview} side="customer" />
          <Notice
            icon="credit-card-clock-outline"
            title={t('request.noChargeTitle')}
            text={t('request.noCharge', { name: act.stageName })}
          />
          <TermsNotice booking={preview} side="customer" now={now} />
        </>
      )}
    </Screen>
  );
}
