import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Steps } from '../../../components';
import { Question } from '../Question';

const STEPS = ['name', 'roles', 'location', 'identity'] as const;

interface Props extends PropsWithChildren {
  step: (typeof STEPS)[number];
  body?: string;
  footer: ReactNode;
  onBack?(): void;
}

export function StepScreen({ step, body, children, ...screen }: Props): ReactNode {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('signUp.title')} offlineText={t('welcome.offline')} {...screen}>
      <Steps names={STEPS.map((each) => t(`signUp.${each}.step`))} current={STEPS.indexOf(step)} />
      <Question title={t(`signUp.${step}.title`)} body={body ?? t(`signUp.${step}.body`)} />
      {children}
    </Screen>
  );
}
