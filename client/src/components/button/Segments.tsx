import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text/Text';
import { Tappable } from './Tappable';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-control bg-tint px-1">
      {options.map((option) => (
        <Tappable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          className="min-h-11 shrink grow py-1"
        >
          <View
            className={`grow justify-center rounded-[9px] px-2 ${option.value === value ? 'bg-surface' : 'bg-transparent'}`}
          >
            <Text variant="strong" className="text-center" style={{ fontSize: 14 }}>
              {option.label}
            </Text>
          </View>
        </Tappable>
      ))}
    </View>
  );
}
