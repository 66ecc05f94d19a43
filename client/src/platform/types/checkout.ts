export type CheckoutPlatform = Record<never, never>;
