import type { ReactNode } from 'react';
import { useTheme, type Tone } from '../theme/theme';
import { IconSet } from './iconSet';

export type IconName = keyof typeof IconSet.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Only for an icon that says something that no text beside it does. */
  label?: string;
}

export function Icon({ name, size = 22, tone = 'muted', label }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <IconSet
      name={name}
      size={size}
      color={colors[tone]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
