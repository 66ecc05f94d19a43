import type { ComponentType } from 'react';

export interface MomentInputProps {
  label: string;
  hint?: string;
  error?: string;
  mode: 'date' | 'time';
  /** `2027-06-12` or `18:00`, in no zone. */
  value: string | null;
  /** The value in people's words. */
  text: string | undefined;
  onChange(value: string | null): void;
}

export interface PickersPlatform {
  MomentInput: ComponentType<MomentInputProps>;
}
