import type { ActSummary } from '@footlight/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Tappable } from '../../../components';
import { useAppNavigation } from '../../navigation';
import { SaveButton } from './SaveButton';

export interface ActLinkProps {
  act: ActSummary;
  /** The event that a booking from the profile would be for. */
  eventId?: string;
}

/** A card that opens the profile. The heart lies beside the link, so a screen reader reaches both. */
export function ActLink({
  act,
  eventId,
  className,
  children,
}: PropsWithChildren<ActLinkProps & { className?: string }>): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card isFlush className={className}>
      <Tappable
        role="link"
        onPress={() => navigation.navigate('ActProfile', { actId: act.id, eventId })}
      >
        {children}
      </Tappable>
      <View className="absolute right-2 top-2">
        <SaveButton act={act} />
      </View>
    </Card>
  );
}
