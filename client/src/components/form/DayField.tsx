import type { Day } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useFormat } from '../../locales/format';
import { useRuntime } from '../../provider/runtime';
import type { FieldProps } from './Field';

/** The platform's own date picker. */
export function DayField({
  value,
  onChange,
  ...field
}: FieldProps & { value: Day | null; onChange(day: Day | null): void }): ReactNode {
  const { MomentInput } = useRuntime().platform.pickers;
  const format = useFormat();
  return (
    <MomentInput
      {...field}
      mode="date"
      value={value}
      text={value ? format.day(value, { dateStyle: 'medium' }) : undefined}
      onChange={onChange}
    />
  );
}
