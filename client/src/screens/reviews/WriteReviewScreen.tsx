import { commonRefusal, MAX_REVIEW_TEXT, reviewRefusal, reviewSchema } from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  FormText,
  Loaded,
  Screen,
  Text,
  toast,
  useLeaveGuard,
} from '../../components';
import { errorText, useFormat } from '../../locales/format';
import { useAccount } from '../../provider/account';
import { useNow } from '../../provider/now';
import { useBooking } from '../../services/bookings/bookings';
import { useAction } from '../../services/core/actions';
import { useAppNavigation, type ScreenProps } from '../navigation';
import { StarInput, STARS } from './StarInput';

export function WriteReviewScreen({ route }: ScreenProps<'WriteReview'>): ReactNode {
  const { bookingId, stars } = route.params;
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const navigation = useAppNavigation();
  const now = useNow();
  const source = useBooking(bookingId);
  const isAuthor = useAccount().id === source.data?.customerId;
  const send = useAction('reviews', 'write', { showsOwnError: true });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: { rating: STARS.find((count) => count === Number(stars)) ?? 0, text: '' },
  });
  const rating = useController({ control, name: 'rating' });
  const chosen = STARS.find((count) => count === rating.field.value);
  const release = useLeaveGuard(formState.isDirty);
  const showBooking = (): void => navigation.popTo('BookingDetail', { bookingId });
  // Once something is entered the form stays, and the server has the last word.
  const isUntouched = send.isIdle && !formState.isDirty;
  const refusal =
    isUntouched &&
    source.data &&
    (isAuthor ? reviewRefusal(source.data, now) : commonRefusal('notAllowed'));

  const submit = handleSubmit((review) =>
    send.mutate(
      { ...review, bookingId },
      {
        onSuccess() {
          release();
          toast.done(t('write.sent'));
          showBooking();
        },
      },
    ),
  );

  const footer = source.data && !refusal && (
    <>
      <ErrorNotice error={send.error} />
      <Button needsNetwork label={t('write.send')} isBusy={send.isPending} onPress={submit} />
    </>
  );

  return (
    <Screen title={t('write.title')} footer={footer}>
      {refusal ? (
        <EmptyState
          icon="star-off-outline"
          title={t('write.closed')}
          body={errorText(refusal)}
          action={{ label: t('write.showBooking'), onPress: showBooking }}
        />
      ) : (
        <Loaded source={source}>
          {({ stageName, actThumbKey, serviceTitle, startAt, timeZone }) => (
            <>
              <Card className="items-center">
                <Avatar name={stageName} mediaKey={actThumbKey} size={84} />
                <Text variant="section" className="text-center">
                  {t('prompt.title', { name: stageName })}
                </Text>
                <Text variant="caption" className="-mt-2 text-center">
                  {serviceTitle} · {format.date(startAt, timeZone)}
                </Text>
                <StarInput value={rating.field.value} onChange={rating.field.onChange} />
                <Text
                  variant="strong"
                  aria-live="polite"
                  tone={rating.fieldState.invalid ? 'accent-ink' : 'muted'}
                >
                  {chosen ? t(`verdicts.${chosen}`) : t('write.chooseStars')}
                </Text>
              </Card>
              <FormText
                multiline
                control={control}
                name="text"
                maxLength={MAX_REVIEW_TEXT}
                label={t('write.label')}
                placeholder={t('write.placeholder')}
                hint={t('write.hint')}
                invalidText={t('write.invalid')}
              />
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
