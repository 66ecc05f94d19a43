import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../button/Button';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import type { Tone } from '../theme/theme';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, tone = 'accent-ink', title, body, action }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-2 h-24 w-24 items-center justify-center rounded-full border-8 border-tint bg-surface">
        <Icon name={icon} size={38} tone={tone} />
      </View>
      <Text variant="section" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-[320px] text-center">
        {body}
      </Text>
      {action && <Button look="quiet" className="mt-3 min-w-40" {...action} />}
    </View>
  );
}
