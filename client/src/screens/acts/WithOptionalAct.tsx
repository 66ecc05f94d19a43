import type { EntertainerProfile } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { useAccount } from '../../provider/account';
import { useOwnAct } from '../../services/acts/ownAct';
import { useAppNavigation } from '../navigation';

interface Props {
  title: string;
  /** `act` is null until the profile is created. The children stay mounted when that happens. */
  children(act: EntertainerProfile | null): ReactNode;
}

/** Requires the entertainer role, and loads the account's profile. */
export function WithOptionalAct({ title, children }: Props): ReactNode {
  const { t } = useTranslation('acts');
  const navigation = useAppNavigation();
  const source = useOwnAct();

  if (!useAccount().roles.includes('entertainer'))
    return (
      <Screen title={title}>
        <EmptyState
          icon="microphone-variant"
          title={t('noRole.title')}
          body={t('noRole.body')}
          action={{
            label: t('noRole.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Profile' }),
          }}
        />
      </Screen>
    );

  const data = source.data === undefined ? undefined : { act: source.data };
  return (
    <LoadedScreen title={title} source={{ ...source, data }}>
      {({ act }) => children(act)}
    </LoadedScreen>
  );
}
