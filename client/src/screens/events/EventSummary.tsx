import type { LiveEvent } from '@footlight/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Picture, Text } from '../../components';
import { useFormat } from '../../locales/format';

interface Props extends PropsWithChildren {
  event: Pick<LiveEvent, 'title' | 'posterKey' | 'startAt' | 'endAt' | 'timeZone'>;
  place: string;
}

export function EventSummary({ event, place, children }: Props): ReactNode {
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-3">
      <Picture mediaKey={event.posterKey} className="h-20 w-20 rounded-control" />
      <View className="flex-1 gap-0.5">
        <Text variant="card">{event.title}</Text>
        <Text variant="caption">{format.span(event, event.timeZone)}</Text>
        <Text variant="caption">{place}</Text>
        {children}
      </View>
    </View>
  );
}
