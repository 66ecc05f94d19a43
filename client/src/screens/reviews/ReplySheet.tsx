import { MAX_REVIEW_TEXT, reviewReplySchema } from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, FormText, Sheet } from '../../components';
import { useAction } from '../../services/core/actions';

interface Props {
  reviewId: string;
  isOpen: boolean;
  onClose(): void;
}

export function ReplySheet({ reviewId, isOpen, onClose }: Props): ReactNode {
  const { t } = useTranslation('reviews');
  const send = useAction('reviews', 'reply', { showsOwnError: true });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reviewReplySchema),
    defaultValues: { reply: '' },
  });
  const submit = handleSubmit(({ reply }) =>
    send.mutate({ reviewId, reply }, { onSuccess: onClose }),
  );
  return (
    <Sheet
      title={t('reply.title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button needsNetwork label={t('reply.send')} isBusy={send.isPending} onPress={submit} />
      }
    >
      <FormText
        multiline
        control={control}
        name="reply"
        label={t('reply.label')}
        hint={t('reply.hint')}
        invalidText={t('reply.invalid')}
        maxLength={MAX_REVIEW_TEXT}
      />
      <ErrorNotice error={send.error} />
    </Sheet>
  );
}
