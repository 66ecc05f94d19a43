import type { LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Skeleton } from '../../components';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import type { Live } from '../../services/core/live';
import { useAppNavigation } from '../navigation';

/** Stands in for a whole screen until its event has loaded, or when there is none. */
export function WithEvent({
  title,
  source,
  children,
}: {
  /** Shown until the event has loaded. */
  title?: string;
  source: Live<LiveEvent | null>;
  children(event: LiveEvent): ReactNode;
}): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const missing = (
    <EmptyState
      icon="calendar-question"
      title={t('missing.title')}
      body={t('missing.body')}
      action={{
        label: t('missing.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
      }}
    />
  );
  return (
    <LoadedScreen
      title={title ?? t('event')}
      source={source}
      skeleton={<Skeleton heights={[220, 64, 72, 72]} />}
      empty={missing}
    >
      {children}
    </LoadedScreen>
  );
}
