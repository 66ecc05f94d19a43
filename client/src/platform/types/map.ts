export type MapPlatform = Record<never, never>;
