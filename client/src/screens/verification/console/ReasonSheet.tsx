import { decisionReasonSchema, MAX_DECISION_REASON } from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button, Chip, ErrorNotice, FormText, Sheet, Text } from '../../../components';
import { useWrite } from '../../../services/core/actions';

const USUAL_REASONS = ['unreadable', 'expired', 'otherDetails', 'otherFace'] as const;

interface Props {
  deed: 'reject' | 'revoke';
  name: string;
  decide(reason: string): Promise<void>;
  onClose(): void;
}

export function ReasonSheet({ deed, name, decide, onClose }: Props): ReactNode {
  const { t } = useTranslation('verification');
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ reason: decisionReasonSchema })),
    defaultValues: { reason: '' },
  });
  const { mutate, error, isPending } = useWrite(decide, { showsOwnError: true });
  return (
    <Sheet
      isOpen
      title={t(`${deed}.title`, { name })}
      onClose={onClose}
      footer={
        <Button
          needsNetwork
          label={t(`${deed}.confirm`)}
          isBusy={isPending}
          onPress={handleSubmit(({ reason }) => mutate(reason, { onSuccess: onClose }))}
        />
      }
    >
      <Text tone="muted">{t(`${deed}.body`)}</Text>
      {deed === 'reject' && (
        <View className="flex-row flex-wrap gap-x-2">
          {USUAL_REASONS.map((usual) => (
            <Chip
              key={usual}
              label={t(`usualReasons.${usual}.name`)}
              onPress={() =>
                setValue('reason', t(`usualReasons.${usual}.text`), { shouldValidate: true })
              }
            />
          ))}
        </View>
      )}
      <FormText
        control={control}
        name="reason"
        multiline
        label={t('queue.reason')}
        invalidText={t('queue.reasonRule', { limit: MAX_DECISION_REASON })}
      />
      <ErrorNotice error={error} />
    </Sheet>
  );
}
