import type { ReactNode } from 'react';
import { Icon, type IconName } from '../text/Icon';
import type { Tone } from '../theme/theme';
import { Tappable } from './Tappable';

const LOOKS = {
  plain: 'bg-transparent',
  quiet: 'bg-tint',
  surface: 'bg-surface',
  main: 'bg-accent',
  overPicture: 'bg-scrim',
};

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  look = 'plain',
  tone,
  disabled,
}: Props): ReactNode {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${LOOKS[look]} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon
        name={icon}
        size={24}
        tone={tone ?? (look === 'overPicture' || look === 'main' ? 'white' : 'ink')}
      />
    </Tappable>
  );
}
