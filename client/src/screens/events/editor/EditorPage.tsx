import type { LiveEvent } from '@footlight/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Pill, Screen, Steps, useLeaveGuard } from '../../../components';
import { useAppNavigation } from '../../navigation';
import { EDITOR_STEPS, type EditorStep } from './steps';

export type SubmitStep = (onSaved: (eventId: string) => void) => void;

interface Props extends PropsWithChildren {
  step: EditorStep;
  event: LiveEvent | null;
  isDirty?: boolean;
  isBusy?: boolean;
  /** Stores a step's form before the page moves on. */
  submit?: SubmitStep;
  /** Takes the place of Continue. */
  mainAction?: ReactNode;
}

/** A draft goes through the steps in turn. A published event is edited one part at a time. */
export function EditorPage({
  step,
  event,
  isDirty = false,
  isBusy,
  submit,
  mainAction,
  children,
}: Props): ReactNode {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useAppNavigation();
  const release = useLeaveGuard(isDirty);
  const index = EDITOR_STEPS.indexOf(step);

  if (event && event.status !== 'draft') {
    const leave = (): void => {
      release();
      navigation.goBack();
    };
    const footer = (
      <Button
        needsNetwork={isDirty}
        label={t(isDirty ? 'editor.saveChanges' : 'common:done')}
        isBusy={isBusy}
        onPress={() => (isDirty && submit ? submit(leave) : leave())}
      />
    );
    return (
      <Screen title={t(`steps.${step}`)} footer={footer}>
        {children}
      </Screen>
    );
  }

  const move = (steps: 1 | -1): void => {
    const go = (eventId?: string): void =>
      navigation.setParams({ eventId, step: EDITOR_STEPS[index + steps] });
    if (submit && (isDirty || !event)) submit(go);
    else go(event?.id);
  };
  const footer = (
    <View className="flex-row gap-3">
      {index > 0 && <Button look="quiet" label={t('editor.previous')} onPress={() => move(-1)} />}
      <View className="flex-1">
        {mainAction ?? (
          <Button
            needsNetwork
            label={t('common:continue')}
            isBusy={isBusy}
            onPress={() => move(1)}
          />
        )}
      </View>
    </View>
  );
  return (
    <Screen
      title={event?.title ?? t('editor.newEvent')}
      actions={
        event && !isDirty && <Pill icon="cloud-check-outline" label={t('editor.draftSaved')} />
      }
      footer={footer}
    >
      <Steps names={EDITOR_STEPS.map((name) => t(`steps.${name}`))} current={index} />
      {children}
    </Screen>
  );
}
