import { useWindowDimensions } from 'react-native';

/** Whether the sidebar, a list and a detail pane fit side by side. */
export function useIsDesk(): boolean {
  return useWindowDimensions().width >= 1000;
}
