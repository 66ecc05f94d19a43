import { CODE_DIGITS, codeDigitsIn } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Field, Text, type FieldProps } from '../../../components';

interface Props extends FieldProps {
  value: string;
  onChange(digits: string): void;
}

/** One real input lies over the boxes, so pasting, autofill and screen readers work as usual. */
export function CodeBoxes({ value, onChange, ...field }: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const change = (text: string): void => {
    const digits = codeDigitsIn(text);
    // What doesn't fit after the digits already there is a new code.
    const startsOver = digits.length > CODE_DIGITS && digits.startsWith(value);
    onChange(digits.slice(startsOver ? value.length : 0).slice(0, CODE_DIGITS));
  };
  const borderAt = (index: number): string => {
    if (field.error) return 'border-2 border-accent-ink';
    return isFocused && index === value.length ? 'border-2 border-ink' : 'border border-edge';
  };
  return (
    <Field {...field}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_DIGITS }, (_, index) => (
            <View
              key={index}
              className={`min-h-[60px] flex-1 items-center justify-center rounded-control bg-surface ${borderAt(index)}`}
            >
              <Text variant="title" tabular maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={field.label}
          value={value}
          onChangeText={change}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          // iOS sends no touches to a view that is fully transparent.
          className="absolute inset-0 text-[16px] text-transparent opacity-[0.02]"
        />
      </View>
    </Field>
  );
}
