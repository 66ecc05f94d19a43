import { doorInviteSchema, hasDoorWork, type LiveEvent } from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, FormText } from '../../../components';
import { useNow } from '../../../provider/now';
import { useAction } from '../../../services/core/actions';

interface Props {
  event: LiveEvent;
  onInvited(token: string): void;
}

export function InviteForm({ event, onInvited }: Props): ReactNode {
  const { t } = useTranslation('door');
  const isDoorOpen = hasDoorWork(event, useNow());
  const invite = useAction('door', 'invite');
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(doorInviteSchema),
    defaultValues: { label: '' },
  });
  const onSuccess = ({ token }: { token: string }): void => {
    reset();
    onInvited(token);
  };
  const submit = handleSubmit(({ label }) =>
    invite.mutate({ eventId: event.id, label }, { onSuccess }),
  );
  return (
    <Card>
      <FormText
        control={control}
        name="label"
        label={t('staff.label')}
        hint={t('staff.hint')}
        invalidText={t('nameInvalid')}
        autoCapitalize="words"
      />
      <Button
        needsNetwork
        icon="link-variant"
        label={t('staff.invite')}
        disabled={!isDoorOpen && t('errors.notOpen')}
        isBusy={invite.isPending}
        onPress={submit}
      />
    </Card>
  );
}
