export const EDITOR_STEPS = ['details', 'venue', 'lineup', 'tickets', 'preview'] as const;
export type EditorStep = (typeof EDITOR_STEPS)[number];
