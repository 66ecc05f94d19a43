import { MAX_LEGAL_NAME, MINIMUM_AGE } from '@footlight/domain';
import type { ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayField, FormText, ListGroup, ListRow, Tappable, Text } from '../../components';
import { useFormat } from '../../locales/format';
import type { Identity } from '../../services/verification/sendIdentity';
import { PhotoFrame, PhotoStep } from './PhotoStep';

export const STEPS = ['legalName', 'dob', 'idImage', 'selfie', 'review'] as const;
export type Step = (typeof STEPS)[number];

interface Props {
  step: Step;
  control: Control<Identity>;
  onEdit(step: Step): void;
  onNext(): void;
}

function Review({ control, onEdit }: Props): ReactNode {
  const { t } = useTranslation('verification');
  const format = useFormat();
  const [legalName, dob, idImage, selfie] = useWatch({
    control,
    name: ['legalName', 'dob', 'idImage', 'selfie'],
  });
  return (
    <>
      <ListGroup>
        <ListRow
          title={legalName}
          subtitle={t('steps.legalName.name')}
          onPress={() => onEdit('legalName')}
        />
        <ListRow
          title={format.day(dob, { dateStyle: 'long' })}
          subtitle={t('steps.dob.name')}
          onPress={() => onEdit('dob')}
        />
      </ListGroup>
      <View className="flex-row gap-3">
        {(['idImage', 'selfie'] as const).map((name) => (
          <Tappable key={name} className="flex-1 gap-1.5" onPress={() => onEdit(name)}>
            <PhotoFrame name={name} file={{ idImage, selfie }[name]} />
            <Text variant="caption" aria-hidden>
              {t(`steps.${name}.name`)}
            </Text>
          </Tappable>
        ))}
      </View>
    </>
  );
}

export function IdentityStep(props: Props): ReactNode {
  const { t } = useTranslation('verification');
  const { step, control, onNext } = props;
  const label = t(`steps.${step}.name`);
  if (step === 'review') return <Review {...props} />;
  if (step === 'legalName')
    return (
      <FormText
        control={control}
        name={step}
        label={label}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={onNext}
        invalidText={t('legalNameRule', { limit: MAX_LEGAL_NAME })}
      />
    );
  if (step === 'dob')
    return (
      <Controller
        key={step}
        control={control}
        name={step}
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DayField
            label={label}
            value={value || null}
            onChange={(day) => onChange(day ?? '')}
            error={
              error &&
              (error.type === 'custom' ? t('errors.underAge', { age: MINIMUM_AGE }) : t('dobRule'))
            }
          />
        )}
      />
    );
  return (
    <Controller
      key={step}
      control={control}
      name={step}
      render={({ field: { value, onChange }, fieldState }) => (
        <PhotoStep name={step} file={value} isMissing={fieldState.invalid} onChange={onChange} />
      )}
    />
  );
}
