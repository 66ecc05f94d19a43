import type { ComponentProps, ReactNode } from 'react';
import { Loaded } from '../feedback/Loaded';
import { Screen } from './Screen';

type Props<Data> = ComponentProps<typeof Loaded<Data>> & {
  /** Shown until the record is there. */
  title: string;
};

/** For a screen whose header, footer and listeners all need one record first. */
export function LoadedScreen<Data>({ title, ...loaded }: Props<Data>): ReactNode {
  const content = <Loaded {...loaded} />;
  return loaded.source.data ? content : <Screen title={title}>{content}</Screen>;
}
