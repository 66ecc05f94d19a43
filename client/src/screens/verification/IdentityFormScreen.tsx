import {
  birthDateSchema,
  dayIn,
  isOfAge,
  legalNameSchema,
  MINIMUM_AGE,
  type VerificationSubmission,
} from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  ErrorNotice,
  Meter,
  Notice,
  Screen,
  Steps,
  Text,
  useLeaveGuard,
} from '../../components';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import type { LocalFile } from '../../ports';
import { useAccount } from '../../provider/account';
import { useSendIdentity, type Identity } from '../../services/verification/sendIdentity';
import { useOwnSubmission } from '../../services/verification/submissions';
import { useAppNavigation } from '../navigation';
import { IdentityStep, STEPS, type Step } from './IdentitySteps';

const photo = z.custom<LocalFile>(Boolean);

function IdentityForm({
  earlier,
  isSent,
}: {
  earlier?: VerificationSubmission;
  isSent: boolean;
}): ReactNode {
  const { t } = useTranslation(['verification', 'common']);
  const zone = useAccount().city?.timeZone ?? 'UTC';
  const send = useSendIdentity();
  const [step, setStep] = useState<Step>('legalName');
  const dob = birthDateSchema.refine((day) => isOfAge(day, dayIn(new Date(), zone)));
  const schema = z.object({ legalName: legalNameSchema, dob, idImage: photo, selfie: photo });
  const { control, trigger, getValues, handleSubmit, formState } = useForm<Identity>({
    resolver: zodResolver(schema),
    defaultValues: { legalName: earlier?.legalName ?? '', dob: earlier?.dob ?? '' },
  });
  useLeaveGuard(formState.isDirty && !isSent);

  const index = STEPS.indexOf(step);
  const previous = STEPS[index - 1];
  const submitStep = async (): Promise<void> => {
    if (step === 'review') return handleSubmit((identity) => send.mutate(identity))();
    if (!(await trigger(step))) return;
    // A step that was reopened from the review returns straight to it.
    const isComplete = schema.safeParse(getValues()).success;
    setStep(isComplete ? 'review' : (STEPS[index + 1] ?? 'review'));
  };
  return (
    <Screen
      title={t('title')}
      onBack={previous && (() => setStep(previous))}
      footer={
        <>
          <ErrorNotice error={send.error} />
          {send.isPending && <Meter label={t('sending')} share={send.progress} />}
          <Button
            needsNetwork={step === 'review'}
            label={step === 'review' ? t('send') : t('common:continue')}
            isBusy={send.isPending || send.isSuccess}
            onPress={submitStep}
          />
        </>
      }
    >
      <Steps names={STEPS.map((name) => t(`steps.${name}.name`))} current={index} />
      <Text variant="title" className="pt-2">
        {t(`steps.${step}.title`)}
      </Text>
      <Text tone="muted">{t(`steps.${step}.help`, { age: MINIMUM_AGE })}</Text>
      <IdentityStep step={step} control={control} onEdit={setStep} onNext={submitStep} />
      {(step === 'legalName' || step === 'review') && <Notice icon="lock" text={t('privacy')} />}
    </Screen>
  );
}

export function IdentityFormScreen(): ReactNode {
  const { t } = useTranslation('verification');
  const navigation = useAppNavigation();
  const { verification } = useAccount();
  const latest = useOwnSubmission();
  // The account says when it has arrived, even if the call's answer is lost.
  const isSent = verification === 'pending' || verification === 'verified';
  useEffect(() => {
    if (isSent) navigation.popTo('Verification');
  }, [isSent, navigation]);
  return (
    <LoadedScreen title={t('title')} source={latest}>
      {([earlier]) => <IdentityForm earlier={earlier} isSent={isSent} />}
    </LoadedScreen>
  );
}
