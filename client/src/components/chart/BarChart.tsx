import { scaleLinear } from 'd3-scale';
import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Text } from '../text/Text';

export interface Bar {
  key: string;
  /** Under the axis: "Jun 1". */
  label: string;
  value: number;
  /** Shown on touch: "Jun 1 · 71 tickets". */
  text: string;
}

interface Props {
  /** What the chart shows, for screen readers. */
  label: string;
  bars: readonly Bar[];
  /** Words a value on the upright axis. */
  formatValue(value: number): string;
  /** The bar that is marked until one is touched. By default the last. */
  restingKey?: string;
  height?: number;
}

/** Touching or sliding anywhere picks the nearest bar, since single bars are too thin for a thumb. */
export function BarChart({ label, bars, formatValue, restingKey, height = 104 }: Props): ReactNode {
  const [touchedKey, setTouchedKey] = useState<string>();
  const [width, setWidth] = useState(1);
  const barAt = (key?: string): Bar | undefined => bars.find((bar) => bar.key === key);
  const marked = barAt(touchedKey) ?? barAt(restingKey) ?? bars.at(-1);
  const scale = scaleLinear([0, Math.max(2, ...bars.map(({ value }) => value))], [0, height]).nice(
    3,
  );
  const ticks = scale.ticks(3).filter(Number.isInteger);
  const widestTick = ticks.map(formatValue).reduce((a, b) => (b.length > a.length ? b : a));
  const labelsAll = bars.length <= 6;
  const labelled = labelsAll
    ? bars
    : bars.filter((_, index) => [0, Math.floor(bars.length / 2), bars.length - 1].includes(index));

  const touch = ({ nativeEvent }: GestureResponderEvent): void => {
    const index = Math.floor((nativeEvent.locationX / width) * bars.length);
    setTouchedKey(bars[Math.min(bars.length - 1, Math.max(0, index))]?.key);
  };

  return (
    <View className="gap-3">
      <Text variant="label" tabular aria-live="polite">
        {marked?.text}
      </Text>
      <View className="flex-row gap-2">
        <View aria-hidden style={{ height }}>
          <Text variant="tiny" tabular className="opacity-0">
            {widestTick}
          </Text>
          {ticks.map((tick) => (
            <Text
              key={tick}
              variant="tiny"
              tone="muted"
              tabular
              className="absolute right-0"
              style={{ bottom: scale(tick) - 7 }}
            >
              {formatValue(tick)}
            </Text>
          ))}
        </View>
        <View className="flex-1 gap-1.5">
          <View
            accessible
            role="img"
            aria-label={`${label}: ${bars
              .filter(({ value }) => value > 0)
              .map(({ text }) => text)
              .join('; ')}`}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={touch}
            onResponderMove={touch}
          >
            <View className="flex-row items-end" style={{ height, pointerEvents: 'none' }}>
              {ticks.map((tick) => (
                <View
                  key={tick}
                  className="absolute inset-x-0 h-px bg-tint"
                  style={{ bottom: scale(tick) }}
                />
              ))}
              {bars.map((bar) => (
                <View key={bar.key} className="flex-1 items-center">
                  <View
                    className={`w-4/5 max-w-10 rounded-t ${bar === marked ? 'bg-accent' : 'bg-slate'}`}
                    style={{
                      height: Math.max(scale(bar.value), bar.value > 0 || bar === marked ? 2 : 0),
                    }}
                  />
                </View>
              ))}
            </View>
          </View>
          <View aria-hidden className="flex-row justify-between">
            {labelled.map((bar) => (
              <Text
                key={bar.key}
                variant="tiny"
                tone="muted"
                className={labelsAll ? 'flex-1 text-center' : ''}
              >
                {bar.label}
              </Text>
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}
