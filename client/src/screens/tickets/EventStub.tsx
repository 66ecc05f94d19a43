import type { EventCopy } from '@footlight/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Card, Picture, Text, useTheme } from '../../components';
import { useFormat } from '../../locales/format';

function Perforation(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="-mx-2.5 flex-row items-center gap-1">
      <View className="h-5 w-5 rounded-full bg-canvas" />
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.tint}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </View>
      <View className="h-5 w-5 rounded-full bg-canvas" />
    </View>
  );
}

/** A paper ticket: the event above the perforation, and the children below it. */
export function EventStub({
  event,
  className,
  children,
}: PropsWithChildren<{ event: EventCopy; className?: string }>): ReactNode {
  const format = useFormat();
  return (
    <Card isFlush className={className}>
      <Picture mediaKey={event.posterKey} className="aspect-[14/5]" />
      <View className="gap-0.5 px-4 pb-0.5 pt-3">
        <Text variant="section">{event.title}</Text>
        <Text variant="caption">
          {`${format.dateTime(event.startAt, event.timeZone)} · ${event.venueName}`}
        </Text>
      </View>
      <Perforation />
      <View className="grow justify-center gap-3 px-4 pb-4 pt-1">{children}</View>
    </Card>
  );
}
