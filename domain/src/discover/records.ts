export type DiscoverCollections = Record<never, never>;
