import { doorInviteSchema } from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, FormText } from '../../../components';
import { useAction } from '../../../services/core/actions';

interface Props {
  eventId: string;
  onInvited(token: string): void;
}

export function InviteForm({ eventId, onInvited }: Props): ReactNode {
  const { t } = useTranslation('door');
  const invite = useAction('door', 'invite');
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(doorInviteSchema),
    defaultValues: { label: '' },
  });
  const onSuccess = ({ token }: { token: string }): void => {
    reset();
    onInvited(token);
  };
  const submit = handleSubmit(({ label }) => invite.mutate({ eventId, label }, { onSuccess }));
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
        isBusy={invite.isPending}
        onPress={submit}
      />
    </Card>
  );
}
