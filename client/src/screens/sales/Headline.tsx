import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';

interface Props {
  label: string;
  figure: string;
  /** Good news, which leads the line under the figure. */
  gain?: string | null;
  detail: string;
}

const LONGEST_HERO = 11;

export function Headline({ label, figure, gain, detail }: Props): ReactNode {
  return (
    <View role="group" aria-label={label} className="gap-1">
      <Text variant="caption">{label}</Text>
      <Text variant={figure.length > LONGEST_HERO ? 'title' : 'hero'} role="none" tabular>
        {figure}
      </Text>
      <Text variant="caption" tabular>
        {gain ? (
          <Text variant="label" tone="good">
            {gain}
          </Text>
        ) : null}
        {gain ? ` · ${detail}` : detail}
      </Text>
    </View>
  );
}
