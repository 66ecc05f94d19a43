export type ScannerPlatform = Record<never, never>;
