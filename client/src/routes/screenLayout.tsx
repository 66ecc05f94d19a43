import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components';

function ErrorScreen({ isTab }: { isTab?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { resetBoundary } = useErrorBoundary();
  return (
    <Screen isTab={isTab}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('loadFailed')}
        body={t('errors.unexpected')}
        action={{ label: t('retry'), onPress: resetBoundary }}
      />
    </Screen>
  );
}

/** On a phone an uncaught render error closes the app. The boundary confines it to one screen. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary fallback={<ErrorScreen />}>{children}</ErrorBoundary>;
}

export function renderTabLayout({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary fallback={<ErrorScreen isTab />}>{children}</ErrorBoundary>;
}
