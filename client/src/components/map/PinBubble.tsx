import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Picture } from '../media/Picture';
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
  return (
    <View className="items-center p-1">
      {cluster.ids.length > 1 && (
        <View className="absolute top-1 h-11 w-11 rotate-12 rounded-control border-2 border-white bg-edge" />
      )}
      <Picture
        mediaKey={cluster.pictureKey}
        className={`h-11 w-11 rounded-control border-2 ${isSelected ? 'border-accent' : 'border-white'}`}
        style={{ boxShadow: '0 2px 4px rgba(12, 12, 16, 0.3)' }}
      />
      <View className={`-mt-2 rounded-full px-2 py-0.5 ${isSelected ? 'bg-accent' : 'bg-ink'}`}>
        <Text variant="tiny" tone={isSelected ? 'white' : 'canvas'} allowFontScaling={false}>
          {cluster.text}
        </Text>
      </View>
    </View>
  );
}
