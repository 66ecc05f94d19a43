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
  /** Replaces the invitation to make a profile. */
  withoutAct?: ReactNode;
  children(act: EntertainerProfile): ReactNode;
}

/** The way into every Studio screen: it needs the role, and then a profile. */
export function WithAct({ title, withoutAct, children }: Props): ReactNode {
  const { t } = useTranslation('acts');
  const navigation = useAppNavigation();
  const act = useOwnAct();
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

  if (act.data === null && withoutAct) return withoutAct;
  const start = { label: t('start.action'), onPress: () => navigation.navigate('StudioProfile') };
  return (
    <LoadedScreen
      title={title}
      source={act}
      empty={
        <EmptyState
          icon="microphone-variant"
          title={t('start.title')}
          body={t('start.body')}
          action={start}
        />
      }
    >
      {children}
    </LoadedScreen>
  );
}
