import { z } from 'zod';

/** One thing the app can ask of the server: its input's rules, and the type of its answer. */
export interface Action<Input extends z.ZodType = z.ZodType, Output = unknown> {
  input: Input;
  callsPerMinute: number;
  /** Carries the type only. */
  output?: Output;
}

export type Actions = Record<string, Action>;
export type OutputOf<A> = A extends Action<z.ZodType, infer Output> ? Output : never;

export const DEFAULT_CALLS_PER_MINUTE = 120;

export function action<Output = void>() {
  return <Input extends z.ZodType>(
    input: Input,
    callsPerMinute = DEFAULT_CALLS_PER_MINUTE,
  ): Action<Input, Output> => ({
    input,
    callsPerMinute,
  });
}

/** Safe as one segment of a Firestore path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/** Made on the device, so that repeating a call returns its first result. */
export const requestKeySchema = z.string().regex(/^[A-Za-z0-9-]{8,40}$/);

/** Instants travel as ISO text. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date('2000-01-01')).max(new Date('2100-01-01')));

export const daySchema = z.iso.date().regex(/^20/);

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
