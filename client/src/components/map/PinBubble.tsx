import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text/Text';
import type { PinCluster } from './usePinClusters';

export function PinBubble({
  cluster,
  selectedIds,
}: {
  cluster: PinCluster;
  selectedIds: string[];
}): ReactNode {
  const isSelected = cluster.ids.some((id) => selectedIds.includes(id));
  const isGroup = cluster.ids.length > 1;
  const [fill, tone] = isGroup
    ? (['bg-accent', 'white'] as const)
    : (['bg-surface', 'ink'] as const);
  const shape = isGroup
    ? 'h-10 min-w-10 border-[3px] border-white'
    : 'h-8 border border-edge px-2.5';
  return (
    <View
      className={`items-center justify-center rounded-full ${shape} ${isSelected ? 'bg-ink' : fill}`}
    >
      <Text variant="label" tone={isSelected ? 'canvas' : tone} tabular allowFontScaling={false}>
        {cluster.text}
      </Text>
    </View>
  );
}
