import type { ConsoleSection } from '../admin/ConsoleSection';

export const consoleSections: ConsoleSection[] = [];
