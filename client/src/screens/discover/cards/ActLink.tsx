import type { ActSummary, Day } from '@footlight/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Tappable } from '../../../components';
import { useAppNavigation } from '../../navigation';
import { SaveButton } from './SaveButton';

/** Passed through the profile to the request form. */
export interface RequestParams {
  /** A day on which the act was found to be free. */
  day?: Day;
  eventId?: string;
}

export interface ActLinkProps extends RequestParams {
  act: ActSummary;
}

/** A card that opens the profile. The heart lies beside the link, so a screen reader reaches both. */
export function ActLink({
  act,
  className,
  children,
  ...requestParams
}: PropsWithChildren<ActLinkProps & { className?: string }>): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card isFlush className={className}>
      <Tappable
        role="link"
        onPress={() => navigation.navigate('ActProfile', { actId: act.id, ...requestParams })}
      >
        {children}
      </Tappable>
      <View className="absolute right-2 top-2">
        <SaveButton act={act} />
      </View>
    </Card>
  );
}
