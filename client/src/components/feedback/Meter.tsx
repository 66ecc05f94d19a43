import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type Tone } from '../theme/theme';

/** Shares run from 0 to 1. `heldShare` follows in a quieter colour. */
export function Meter({
  label,
  share,
  heldShare = 0,
  tone = 'accent',
}: {
  label: string;
  share: number;
  heldShare?: number;
  tone?: Tone;
}): ReactNode {
  const { colors } = useTheme();
  const percent = (part: number): number => Math.min(100, Math.max(0, part * 100 || 0));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent(share))}
      className="h-2 flex-row overflow-hidden rounded-full bg-tint"
    >
      <View style={{ width: `${percent(share)}%`, backgroundColor: colors[tone] }} />
      <View className="bg-slate" style={{ width: `${percent(heldShare)}%` }} />
    </View>
  );
}
