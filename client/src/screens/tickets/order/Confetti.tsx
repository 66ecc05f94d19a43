import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useTheme } from '../../../components';

const TONES = ['accent', 'trust', 'good', 'slate', 'accent-ink'] as const;
const PARTICLE_COUNT = 30;
// This angle between consecutive particles distributes them evenly, with no visible pattern.
const GOLDEN_ANGLE = 2.39996;

function Particle({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactNode {
  const { colors } = useTheme();
  const distanceScale = 0.62 + (0.38 * index) / PARTICLE_COUNT;
  const x = Math.cos(index * GOLDEN_ANGLE) * 138 * distanceScale;
  const y = Math.sin(index * GOLDEN_ANGLE) * 68 * distanceScale;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${index * 47 * progress.get()}deg` },
    ],
  }));
  const shape = index % 3 === 0 ? { height: 7, borderRadius: 4 } : { height: 13, borderRadius: 2 };
  const backgroundColor = colors[TONES[index % TONES.length] ?? 'accent'];
  return (
    <Animated.View
      style={[{ position: 'absolute', width: 7, backgroundColor }, shape, animatedStyle]}
    />
  );
}

/** With reduced motion, Reanimated shows the last frame at once. */
export default function Confetti(): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: 900, easing: Easing.out(Easing.exp) }));
  }, [progress]);
  return Array.from({ length: PARTICLE_COUNT }, (_, index) => (
    <Particle key={index} index={index} progress={progress} />
  ));
}
