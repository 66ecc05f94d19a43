export type PaymentsCollections = Record<never, never>;
