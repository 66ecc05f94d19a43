import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

/** An icon and a line of text: when, where. */
export function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={20} />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
