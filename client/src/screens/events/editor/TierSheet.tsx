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
import { useFormDraft } from '../../../services/core/useFormDraft';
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
  const save = useAction('events', 'saveTier', { showsOwnError: true });
  const removal = useAction('events', 'removeTier', { showsOwnError: true });
  const form = useForm({
    resolver: zodResolver(tierFormSchema(event, format.locale)),
    defaultValues: tierFormOf(event, tier, format),
  });
  useFormDraft(`eventTier.${event.id}.${tier?.id ?? 'new'}`, form);
  const { control, handleSubmit } = form;
  const { isDirty } = form.formState;
  const { id: eventId, currency } = event;
  const closeAfter = { onSuccess: onClose };
  const submit = handleSubmit((details) =>
    save.mutate({ eventId, tierId: tier?.id, requestKey, details }, closeAfter),
  );
  const confirm = async (
    key: 'common:discard' | 'tiers.remove',
    onConfirmed: () => void,
  ): Promise<void> => {
    const question = {
      title: t(`${key}.title`),
      body: t(`${key}.body`),
      confirmLabel: t(`${key}.confirm`),
    };
    if (await askToConfirm(question)) onConfirmed();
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
            void confirm('tiers.remove', () =>
              removal.mutate({ eventId, tierId: tier.id }, closeAfter),
            )
          }
        />
      )}
    </>
  );
  return (
    <Sheet
      isOpen
      title={t(tier ? 'tiers.edit' : 'tiers.add')}
      footer={footer}
      onClose={() => (isDirty ? void confirm('common:discard', onClose) : onClose())}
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
