import { useState, type ReactNode } from 'react';
import { Sheet } from '../layout/Sheet';
import { ListGroup } from '../list/ListGroup';
import { ChoiceRow } from './ChoiceRow';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface Props<Value> extends FieldProps {
  options: readonly { value: Value; label: string; subtitle?: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const choose = (chosen: Value): void => {
    setIsOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <PickerField
        {...field}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={field.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {options.map((option) => (
            <ChoiceRow
              key={option.value}
              title={option.label}
              subtitle={option.subtitle}
              isChecked={option.value === value}
              onPress={() => choose(option.value)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
