import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '../button/Tappable';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import type { Tone } from '../theme/theme';

interface Props {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  /** Of the icon and the title. */
  tone?: Tone;
  leading?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  onPress?(): void;
}

const ROW = 'min-h-[50px] flex-row items-center gap-3 py-2.5';

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} tone={tone} />)}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text variant="caption" className="max-w-[45%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} className={ROW}>
      {content}
    </Tappable>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
