export type TicketsCollections = Record<never, never>;
