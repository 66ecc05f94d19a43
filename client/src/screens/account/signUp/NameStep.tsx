import { introductionSchema, MAX_DISPLAY_NAME } from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceRow, ErrorNotice, FormText, ListGroup } from '../../../components';
import { LegalLinks } from '../legal/LegalLinks';
import { useConfirmSignOut } from '../useConfirmSignOut';
import type { SignUpProps } from './params';
import { StepScreen } from './StepScreen';

export function NameStep({ navigation, route }: SignUpProps<'Name'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const confirmSignOut = useConfirmSignOut(t('signUp.name.signOut'));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(introductionSchema),
    defaultValues: { displayName: route.params.suggestedName, acceptsTerms: false },
  });
  const {
    field: { value: acceptsTerms, onChange: setAcceptsTerms },
    fieldState: terms,
  } = useController({ control, name: 'acceptsTerms' });
  const next = handleSubmit((answers) => navigation.navigate('Roles', answers));
  return (
    <StepScreen
      step="name"
      onBack={confirmSignOut}
      footer={<Button label={t('common:continue')} onPress={next} />}
    >
      <FormText
        control={control}
        name="displayName"
        label={t('details.name')}
        invalidText={t('details.nameInvalid', { max: MAX_DISPLAY_NAME })}
        autoComplete="name"
        autoCapitalize="words"
      />
      <ListGroup>
        <ChoiceRow
          kind="checkbox"
          title={t('signUp.name.terms')}
          isChecked={acceptsTerms}
          onPress={() => setAcceptsTerms(!acceptsTerms)}
        />
      </ListGroup>
      <ErrorNotice error={terms.invalid ? t('signUp.name.termsNeeded') : null} />
      <LegalLinks onOpen={(params) => navigation.navigate('Legal', params)} />
    </StepScreen>
  );
}
