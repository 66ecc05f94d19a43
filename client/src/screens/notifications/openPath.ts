import { createContext, use } from 'react';

export const OpenPathContext = createContext<((path: string) => void) | null>(null);

/** Opens the screen that a link's path names, as `/bookings/abc`, over the current one. */
export function useOpenPath(): (path: string) => void {
  const openPath = use(OpenPathContext);
  if (!openPath) throw new Error('useOpenPath needs the signed-in navigation around it');
  return openPath;
}
