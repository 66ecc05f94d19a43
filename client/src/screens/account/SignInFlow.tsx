import type { ReactNode } from 'react';
import { Screen, Text } from '../../components';

export function SignInFlow(): ReactNode {
  return (
    <Screen header={null}>
      <Text variant="title">Footlight</Text>
    </Screen>
  );
}
