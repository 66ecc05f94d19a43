import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({ label, onPress, isSelected = false, icon, disabled }: Props): ReactNode {
  const tone = isSelected ? 'canvas' : 'ink';
  return (
    <Tappable
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 justify-center ${disabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 ${isSelected ? 'bg-ink' : 'bg-surface'}`}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="strong" tone={tone} style={{ fontSize: 14 }}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}
