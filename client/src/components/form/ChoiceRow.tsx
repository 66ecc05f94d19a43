import type { ReactNode } from 'react';
import { Tappable } from '../button/Tappable';
import { ListRow } from '../list/ListRow';
import { Icon, type IconName } from '../text/Icon';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  switch: ['toggle-switch-off-outline', 'toggle-switch'],
} as const;

interface Props {
  kind?: keyof typeof MARKS;
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  isChecked: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A row of a `ListGroup` that is a radio button, a checkbox or a switch. */
export function ChoiceRow({
  kind = 'radio',
  isChecked,
  disabled,
  onPress,
  ...row
}: Props): ReactNode {
  const mark = (
    <Icon
      name={MARKS[kind][isChecked ? 1 : 0]}
      size={kind === 'switch' ? 40 : 24}
      tone={isChecked ? 'accent-ink' : 'muted'}
    />
  );
  return (
    <Tappable
      role={kind}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      className={disabled ? 'opacity-60' : ''}
    >
      <ListRow {...row} trailing={mark} />
    </Tappable>
  );
}
