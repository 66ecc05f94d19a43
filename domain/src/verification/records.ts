export type VerificationCollections = Record<never, never>;
