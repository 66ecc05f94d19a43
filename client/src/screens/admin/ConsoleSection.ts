import type { CaseQueueName } from '@footlight/domain';
import type { ComponentType } from 'react';
import type { IconName } from '../../components';

/** The open record is part of the address: /admin?section=disputes&id=abc. */
export interface SectionProps {
  selectedId: string | undefined;
  onSelect(id: string | undefined): void;
}

/** One entry of the console's sidebar. Its title is `sections.<name>` in the admin locale file. */
export interface ConsoleSection {
  name: CaseQueueName | 'overview' | 'lookUp' | 'audit';
  icon: IconName;
  Body: ComponentType<SectionProps>;
}

export interface QueueSection extends ConsoleSection {
  name: CaseQueueName;
}
