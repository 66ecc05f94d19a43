import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable } from '../button/Tappable';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { Field, inputBox, type FieldProps } from './Field';

interface Props extends FieldProps {
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

/** Looks like an input, and opens something to choose from. */
export function PickerField({
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...field
}: Props): ReactNode {
  const { t } = useTranslation();
  const shown = text ?? placeholder ?? t('choose');
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}: ${shown}`}
        onPress={onPress}
        className={`${inputBox(field.error)} flex-row items-center gap-2 py-2`}
      >
        <Text tone={text ? 'ink' : 'muted'} className="flex-1" style={{ fontSize: 16 }}>
          {shown}
        </Text>
        <Icon name={icon} />
      </Tappable>
    </Field>
  );
}
