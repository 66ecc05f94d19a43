import type { ComponentType } from 'react';
import type { IconName } from '../../components';

/** The open record is part of the address: /admin?section=disputes&id=abc. */
export interface SectionProps {
  selectedId: string | undefined;
  onSelect(id: string | undefined): void;
}

/** One entry of the console's sidebar. */
export interface ConsoleSection {
  name: string;
  icon: IconName;
  /** Called on each render, so that it follows the language: `() => i18next.t('admin:log.title')`. */
  title(): string;
  /** A hook for the number of cases waiting. */
  useWaiting?(): number;
  Body: ComponentType<SectionProps>;
}
