import { guestSchema, MAX_TICKETS_AN_ORDER, seatsLeftIn, type TicketTier } from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceRow,
  Counter,
  ErrorNotice,
  Field,
  FormText,
  ListGroup,
  ListRow,
  Sheet,
  toast,
} from '../../../components';
import { useAddGuest } from '../../../services/door/guests';

interface Props {
  eventId: string;
  tiers: TicketTier[];
  isOpen: boolean;
  onClose(): void;
}

export function AddGuestSheet({ eventId, tiers, isOpen, onClose }: Props): ReactNode {
  const { t } = useTranslation('door');
  const add = useAddGuest();
  const firstWithRoom = tiers.find((each) => seatsLeftIn(each) > 0) ?? tiers[0];
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(guestSchema),
    defaultValues: { name: '', tierId: firstWithRoom?.id ?? '', qty: 1 },
  });
  const { value: tierId, onChange: setTierId } = useController({ control, name: 'tierId' }).field;
  const { value: qty, onChange: setQty } = useController({ control, name: 'qty' }).field;

  const submit = handleSubmit((guest) => {
    const onSuccess = (): void => {
      reset({ ...guest, name: '', qty: 1 });
      onClose();
      toast.done(t('guests.added', { name: guest.name }));
    };
    add.mutate({ ...guest, eventId }, { onSuccess });
  });

  return (
    <Sheet
      title={t('guests.add')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={add.error} />
          <Button
            needsNetwork
            label={t('guests.issue', { count: qty })}
            isBusy={add.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <FormText
        control={control}
        name="name"
        label={t('guests.name')}
        invalidText={t('nameInvalid')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field label={t('guests.tier')}>
        <ListGroup>
          {tiers.map((tier) => (
            <ChoiceRow
              key={tier.id}
              title={tier.name}
              value={t('guests.left', { count: seatsLeftIn(tier) })}
              isChecked={tier.id === tierId}
              onPress={() => setTierId(tier.id)}
            />
          ))}
        </ListGroup>
      </Field>
      <ListGroup>
        <ListRow
          title={t('guests.tickets')}
          trailing={
            <Counter
              label={t('guests.tickets')}
              value={qty}
              min={1}
              max={MAX_TICKETS_AN_ORDER}
              onChange={setQty}
            />
          }
        />
      </ListGroup>
    </Sheet>
  );
}
