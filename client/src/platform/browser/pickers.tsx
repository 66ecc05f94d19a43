import type { ReactNode } from 'react';
import { Field, inputBox } from '../../components/form/Field';
import type { MomentInputProps, PickersPlatform } from '../types/pickers';

function MomentInput({ label, hint, error, mode, value, onChange }: MomentInputProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <input
        type={mode}
        aria-label={label}
        max={mode === 'date' ? '2099-12-31' : undefined}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
        className={`${inputBox(error)} w-full min-w-0 font-regular text-[16px] text-ink`}
      />
    </Field>
  );
}

export const pickers: PickersPlatform = { MomentInput };
