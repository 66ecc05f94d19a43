export type SupportCollections = Record<never, never>;
