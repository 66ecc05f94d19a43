import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Meter } from '../feedback/Meter';
import { Text } from '../text/Text';

interface Props {
  title: string;
  detail: string;
  /** Under the meter. */
  note?: string;
  share: number;
  heldShare?: number;
}

export function MeterRow({ title, detail, note, ...shares }: Props): ReactNode {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong" tabular className="shrink">
          {title}
        </Text>
        <Text variant="caption" tabular className="shrink">
          {detail}
        </Text>
      </View>
      <Meter label={title} {...shares} />
      {note ? <Text variant="caption">{note}</Text> : null}
    </View>
  );
}
