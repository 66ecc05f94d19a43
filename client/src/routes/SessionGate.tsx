import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useLinkingURL } from 'expo-linking';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Loaded, Screen, toast } from '../components';
import { AccountContext } from '../provider/account';
import { SignInFlow } from '../screens/account/SignInFlow';
import { SignUpFlow } from '../screens/account/SignUpFlow';
import { useSessionUid, useUserRecord } from '../services/account/session';
import { createAccountCache } from '../services/core/accountCache';
import { AppNavigation } from './AppNavigation';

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

function SignedIn({ uid, openingUrl }: { uid: string; openingUrl: string | null }): ReactNode {
  const user = useUserRecord(uid);
  if (user.data === undefined)
    return (
      <Screen header={null}>
        <Loaded source={user}>{() => null}</Loaded>
      </Screen>
    );
  if (user.data === null) return <SignUpFlow />;
  return (
    <AccountContext value={user.data}>
      <AppNavigation openingUrl={openingUrl} />
    </AccountContext>
  );
}

/** Navigation mounts only after sign-in, so a link opened before it is followed then. */
export function SessionGate(): ReactNode {
  const uid = useSessionUid();
  const openingUrl = useLinkingURL();
  if (uid === undefined) return null;
  return (
    <AccountCache key={uid} uid={uid}>
      {uid ? <SignedIn uid={uid} openingUrl={openingUrl} /> : <SignInFlow />}
    </AccountCache>
  );
}
