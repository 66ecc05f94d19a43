import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../locales/format';
import { useIsOnline } from '../../provider/online';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  source: { data: Data | undefined; error: Error | null; refetch(): unknown };
  skeleton?: ReactNode;
  /** Shown for an empty list or a missing record. */
  empty?: ReactNode;
  children(data: NonNullable<Data>): ReactNode;
}

const SLOW_LOAD_TIMEOUT_MS = 15_000;

function Waiting({ onRetry, children }: PropsWithChildren<{ onRetry(): void }>): ReactNode {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);
  const onPress = (): void => {
    setIsSlow(false);
    onRetry();
  };
  return isSlow ? (
    <EmptyState
      icon="timer-sand"
      title={t('loading')}
      body={t('slow')}
      action={{ label: t('retry'), onPress }}
    />
  ) : (
    children
  );
}

/** Shows the data, or else the right one of skeleton, empty, error and offline. */
export function Loaded<Data>({
  source,
  skeleton = <Skeleton />,
  empty,
  children,
}: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error } = source;
  const retry = (): void => void source.refetch();
  if (data === null)
    return (
      empty ?? (
        <EmptyState icon="magnify-close" title={t('loadFailed')} body={t('errors.notFound')} />
      )
    );
  if (data !== undefined)
    return empty && Array.isArray(data) && data.length === 0 ? empty : children(data);
  if (!isOnline)
    return (
      <EmptyState icon="cloud-off-outline" title={t('offline.title')} body={t('offline.body')} />
    );
  if (error)
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('loadFailed')}
        body={errorText(error)}
        action={{ label: t('retry'), onPress: retry }}
      />
    );
  return <Waiting onRetry={retry}>{skeleton}</Waiting>;
}
