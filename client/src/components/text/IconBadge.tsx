import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/theme';
import { Icon, type IconName } from './Icon';

/** An icon on a tinted disc, the size of an avatar. */
export function IconBadge({ name, tone = 'ink' }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full bg-tint">
      <Icon name={name} tone={tone} />
    </View>
  );
}
