import { MINUTE } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useFormat } from '../../locales/format';
import { useRuntime } from '../../provider/runtime';
import type { FieldProps } from './Field';

/** The platform's own time picker. Values are minutes after midnight. */
export function TimeField({
  value,
  onChange,
  ...field
}: FieldProps & { value: number | null; onChange(minute: number | null): void }): ReactNode {
  const { MomentInput } = useRuntime().platform.pickers;
  const format = useFormat();
  return (
    <MomentInput
      {...field}
      mode="time"
      value={value === null ? null : new Date(value * MINUTE).toISOString().slice(11, 16)}
      text={value === null ? undefined : format.clock(value)}
      onChange={(time) => onChange(time ? Date.parse(`1970-01-01T${time}:00Z`) / MINUTE : null)}
    />
  );
}
