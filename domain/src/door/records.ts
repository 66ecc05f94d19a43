export type DoorCollections = Record<never, never>;
