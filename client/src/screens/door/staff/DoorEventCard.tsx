import type { DoorEvent } from '@footlight/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Fact, Picture, Text } from '../../../components';
import { useFormat } from '../../../locales/format';

export function DoorEventCard({
  event,
  children,
}: PropsWithChildren<{ event: DoorEvent }>): ReactNode {
  const format = useFormat();
  return (
    <Card isFlush>
      <Picture mediaKey={event.posterKey} className="h-48" />
      <View className="gap-2 p-4">
        <Text variant="section">{event.title}</Text>
        <Fact icon="calendar" text={format.span(event, event.timeZone)} />
        <Fact icon="map-marker" text={event.venueName} />
        <Fact icon="bullhorn" text={event.promoterName} />
        {children}
      </View>
    </Card>
  );
}
