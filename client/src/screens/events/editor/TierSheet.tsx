import {
  EVENT_LIMITS,
  maxTicketPriceCents,
  type LiveEvent,
  type TicketTier,
} from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { askToConfirm, Button, ErrorNotice, FormText, Sheet } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useAction } from '../../../services/core/actions';
import { DeadlineField } from './DeadlineField';
import { tierFormOf, tierFormSchema } from './tierForm';

interface Props {
  event: LiveEvent;
  tier?: TicketTier;
  onClose(): void;
}

export function TierSheet({ event, tier, onClose }: Props): ReactNode {
  const { t } = useTranslation(['events', 'common']);
  const format = useFormat();
  const [requestKey] = useState(randomUUID);
  const [isAsking, setIsAsking] = useState(false);
  const save = useAction('events', 'saveTier', { showsOwnError: true });
  const removal = useAction('events', 'removeTier', { showsOwnError: true });
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(tierFormSchema(event, format.locale)),
    defaultValues: tierFormOf(event, tier, format),
  });
  const { id: eventId, currency } = event;
  const closeAfter = { onSuccess: onClose };
  const submit = handleSubmit((details) =>
    save.mutate({ eventId, tierId: tier?.id, requestKey, details }, closeAfter),
  );
  // The sheet steps aside for a question, and keeps what was typed.
  const ask = async (words: 'common:discard' | 'tiers.remove', then: () => void): Promise<void> => {
    setIsAsking(true);
    const agrees = await askToConfirm({
      title: t(`${words}.title`),
      body: t(`${words}.body`),
      confirmLabel: t(`${words}.confirm`),
    });
    setIsAsking(false);
    if (agrees) then();
  };
  const footer = (
    <>
      <ErrorNotice error={removal.submittedAt > save.submittedAt ? removal.error : save.error} />
      <Button
        needsNetwork
        label={t('tiers.save')}
        isBusy={save.isPending}
        onPress={() => void submit()}
      />
      {tier?.sold === 0 && (
        <Button
          look="link"
          label={t('tiers.remove.confirm')}
          isBusy={removal.isPending}
          onPress={() =>
            void ask('tiers.remove', () => removal.mutate({ eventId, tierId: tier.id }, closeAfter))
          }
        />
      )}
    </>
  );
  return (
    <Sheet
      isOpen={!isAsking}
      title={t(tier ? 'tiers.edit' : 'tiers.add')}
      footer={footer}
      onClose={() => (isDirty ? void ask('common:discard', onClose) : onClose())}
    >
      <FormText
        control={control}
        name="name"
        label={t('tiers.name')}
        placeholder={t('tiers.nameExample')}
        maxLength={EVENT_LIMITS.tierName}
        invalidText={t('tiers.nameRule')}
      />
      <FormText
        control={control}
        name="price"
        inputMode="decimal"
        label={t('tiers.price', { currency })}
        hint={t(tier?.sold ? 'tiers.newPriceHint' : 'tiers.priceHint')}
        invalidText={t('tiers.priceRule', {
          max: format.price(maxTicketPriceCents(currency), currency),
        })}
      />
      <FormText
        control={control}
        name="quantity"
        inputMode="numeric"
        label={t('tiers.quantity')}
        hint={tier?.sold ? t('tiers.taken', { sold: format.number(tier.sold) }) : undefined}
        invalidText={t('tiers.quantityRule', { max: format.number(EVENT_LIMITS.tierSeats) })}
      />
      <Controller
        control={control}
        name="deadline"
        render={({ field, fieldState }) => (
          <DeadlineField
            event={event}
            value={field.value}
            isInvalid={fieldState.invalid}
            onChange={field.onChange}
          />
        )}
      />
    </Sheet>
  );
}
