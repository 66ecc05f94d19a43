import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon, useTheme } from '../../../components';

const TONES = ['accent', 'trust', 'good', 'slate', 'accent-ink'] as const;
const PIECES = 30;
// Turning by this much between pieces scatters them evenly, with no pattern to see.
const GOLDEN_ANGLE = 2.39996;

function Confetto({ index, burst }: { index: number; burst: SharedValue<number> }): ReactNode {
  const { colors } = useTheme();
  const reach = 0.62 + (0.38 * index) / PIECES;
  const x = Math.cos(index * GOLDEN_ANGLE) * 138 * reach;
  const y = Math.sin(index * GOLDEN_ANGLE) * 68 * reach;
  const flight = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * burst.get() },
      { translateY: y * burst.get() },
      { rotate: `${index * 47 * burst.get()}deg` },
    ],
  }));
  const shape = index % 3 === 0 ? { height: 7, borderRadius: 4 } : { height: 13, borderRadius: 2 };
  const backgroundColor = colors[TONES[index % TONES.length] ?? 'accent'];
  return (
    <Animated.View style={[{ position: 'absolute', width: 7, backgroundColor }, shape, flight]} />
  );
}

/** One burst of confetti. With reduced motion, Reanimated shows its last frame at once. */
export function Celebration(): ReactNode {
  const burst = useSharedValue(0);
  useEffect(() => {
    burst.set(withTiming(1, { duration: 900, easing: Easing.out(Easing.exp) }));
    void notificationAsync(NotificationFeedbackType.Success);
  }, [burst]);
  return (
    <View aria-hidden className="h-36 w-full items-center justify-center">
      {Array.from({ length: PIECES }, (_, index) => (
        <Confetto key={index} index={index} burst={burst} />
      ))}
      <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-good-fill">
        <Icon name="check-bold" size={38} tone="white" />
      </View>
    </View>
  );
}
