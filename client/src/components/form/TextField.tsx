import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from '../text/Text';
import { useTheme } from '../theme/theme';
import { Field, inputBox, type FieldProps } from './Field';

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, ...input }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        className={`${inputBox(error)} py-3 font-regular text-[16px] text-ink`}
        style={input.multiline && { minHeight: 110, textAlignVertical: 'top' }}
        {...input}
      />
    </Field>
  );
}
