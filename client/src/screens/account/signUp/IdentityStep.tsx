import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, ListGroup, ListRow } from '../../../components';
import { useLanguage } from '../../../services/account/language';
import { useCall, useWrite } from '../../../services/core/actions';
import type { SignUpAnswers } from './params';
import { StepScreen } from './StepScreen';

const POINTS = [
  { name: 'needs', icon: 'card-account-details-outline' },
  { name: 'private', icon: 'lock-outline' },
  { name: 'badge', icon: 'check-decagram-outline' },
] as const;

interface Props {
  answers: SignUpAnswers;
  onChoose(verifiesNow: boolean): void;
}

export function IdentityStep({ answers, onChoose }: Props): ReactNode {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const call = useCall();
  const finish = useWrite(
    (verifiesNow: boolean) => {
      // Told first, since the new account can replace this screen before the call returns.
      onChoose(verifiesNow);
      return call('account', 'signUp', { ...answers, language });
    },
    { showsOwnError: true },
  );
  const isFinishing = finish.isPending || finish.isSuccess;
  const mayPutOff = answers.roles.length === 0;
  return (
    <StepScreen
      step="identity"
      body={mayPutOff ? undefined : t('signUp.identity.required')}
      footer={
        <>
          <ErrorNotice error={finish.error} />
          <Button
            label={t('signUp.identity.now')}
            needsNetwork
            isBusy={isFinishing && finish.variables}
            onPress={() => finish.mutate(true)}
          />
          {mayPutOff && (
            <Button
              look="link"
              label={t('signUp.identity.later')}
              isBusy={isFinishing && !finish.variables}
              onPress={() => finish.mutate(false)}
            />
          )}
        </>
      }
    >
      <ListGroup>
        {POINTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`signUp.identity.${name}.title`)}
            subtitle={t(`signUp.identity.${name}.body`)}
          />
        ))}
      </ListGroup>
    </StepScreen>
  );
}
