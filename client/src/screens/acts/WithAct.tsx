import type { EntertainerProfile } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { useAppNavigation } from '../navigation';
import { WithOptionalAct } from './WithOptionalAct';

interface Props {
  title: string;
  children(act: EntertainerProfile): ReactNode;
}

/** Requires a profile, and offers to create one in its absence. */
export function WithAct({ title, children }: Props): ReactNode {
  const { t } = useTranslation('acts');
  const navigation = useAppNavigation();
  const createPrompt = (
    <Screen title={title}>
      <EmptyState
        icon="microphone-variant"
        title={t('start.title')}
        body={t('start.body')}
        action={{ label: t('start.action'), onPress: () => navigation.navigate('StudioProfile') }}
      />
    </Screen>
  );
  return (
    <WithOptionalAct title={title}>{(act) => (act ? children(act) : createPrompt)}</WithOptionalAct>
  );
}
