import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Loaded, Screen, Skeleton, toast } from '../components';
import { AccountContext } from '../provider/account';
import { CalendarSync } from '../screens/calendar/CalendarSync';
import {
  useQuickReconnect,
  useSession,
  useUserRecord,
  type Session,
} from '../services/account/session';
import { createAccountCache } from '../services/core/accountCache';
import { AppNavigation } from './AppNavigation';
import { SignInNavigation } from './SignInNavigation';
import { SignUpNavigation } from './SignUpNavigation';
import { useInitialUrl } from './useInitialUrl';

function Restored({ children }: PropsWithChildren): ReactNode {
  return useIsRestoring() ? null : children;
}

function AccountCache({ uid, children }: PropsWithChildren<{ uid: string | null }>): ReactNode {
  const [cache] = useState(() => createAccountCache(uid, toast.refusal));
  return (
    <PersistQueryClientProvider {...cache}>
      <Restored>{children}</Restored>
    </PersistQueryClientProvider>
  );
}

function SignedIn({
  session,
  initialUrl,
}: {
  session: Session;
  initialUrl: string | null;
}): ReactNode {
  const user = useUserRecord(session.uid);
  const [verifiesNow, setVerifiesNow] = useState(false);
  if (user.data === undefined)
    return (
      <Screen header={null}>
        <Loaded source={user} skeleton={<Skeleton className="pt-4" heights={[48, 240, 240]} />}>
          {() => null}
        </Loaded>
      </Screen>
    );
  if (user.data === null)
    return (
      <SignUpNavigation
        suggestedName={session.suggestedName}
        onChooseVerification={setVerifiesNow}
      />
    );
  return (
    <AccountContext value={user.data}>
      <AppNavigation initialUrl={initialUrl} startsWithVerification={verifiesNow} />
      <CalendarSync />
    </AccountContext>
  );
}

/** The app's own navigation mounts only after sign-in, so a link opened before it is followed then. */
export function SessionGate(): ReactNode {
  const session = useSession();
  const complete = session?.hasEmail ? session : null;
  const initialUrl = useInitialUrl(complete && !complete.isUnconfirmed ? complete.uid : null);
  useQuickReconnect();
  if (session === undefined) return null;
  return (
    <AccountCache key={session?.uid} uid={complete?.uid ?? null}>
      {complete ? (
        <SignedIn session={complete} initialUrl={initialUrl} />
      ) : (
        <SignInNavigation isAfterProvider={session !== null} initialUrl={initialUrl} />
      )}
    </AccountCache>
  );
}
