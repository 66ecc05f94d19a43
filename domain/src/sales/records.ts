export type SalesCollections = Record<never, never>;
