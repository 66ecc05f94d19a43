import { Icon, ListGroup, ListRow, Sheet } from '@footlight/client/src/components';
import { ThemeRoot } from '@footlight/client/src/components/theme/ThemeRoot';
import { usePreferences } from '@footlight/client/src/services/account/preferences';
import { saveSession } from '@footlight/client/src/services/account/savedSession';
import { openURL } from 'expo-linking';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, type ViewStyle } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LOGINS } from '../logins';
import { firebase, signInAs } from './firebase';
import { stack } from './stack';

const HANDLE: ViewStyle = {
  position: 'absolute',
  right: 0,
  top: '38%',
  paddingVertical: 16,
  borderTopLeftRadius: 8,
  borderBottomLeftRadius: 8,
  backgroundColor: '#1F5391',
};

// In a browser, an address that ends in #as=<uid> signs that person in first.
const requestedUid = /^#as=(.+)/.exec(globalThis.location?.hash ?? '')?.[1];

export function LoginSwitcher({ children }: PropsWithChildren): ReactNode {
  const { theme } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const [isReady, setIsReady] = useState(!requestedUid);
  useEffect(() => {
    if (!requestedUid) return;
    history.replaceState(null, '', location.pathname + location.search);
    // The app would otherwise start as the previous user, and drop the link when that changes.
    void saveSession(null);
    void signInAs(requestedUid).finally(() => setIsReady(true));
  }, []);
  const closeAfter = (work: () => Promise<unknown>) => () =>
    void work().then(() => setIsOpen(false));

  return (
    <SafeAreaProvider>
      <ThemeRoot choice={theme}>
        {isReady && children}
        <Pressable
          role="button"
          aria-label="Test logins"
          testID="login-switcher"
          hitSlop={14}
          style={HANDLE}
          onPress={() => setIsOpen(true)}
        >
          <Icon name="account-group" size={15} tone="white" />
        </Pressable>
        <Sheet title="Test logins" isOpen={isOpen} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {Object.values(LOGINS).map(({ id, name, label }) => (
              <ListRow
                key={id}
                icon="account"
                title={name}
                value={label}
                onPress={closeAfter(() => signInAs(id))}
              />
            ))}
          </ListGroup>
          <ListGroup>
            <ListRow
              icon="email"
              title="Open the mailbox"
              onPress={closeAfter(() => openURL(`${stack.url('standIns')}/mailbox`))}
            />
            <ListRow
              icon="logout"
              title="Sign out"
              onPress={closeAfter(() => firebase.auth.signOut())}
            />
          </ListGroup>
        </Sheet>
      </ThemeRoot>
    </SafeAreaProvider>
  );
}
