export interface AppearancePlatform {
  /** Applies the theme to what the system draws: keyboard, pickers, alerts and scroll bars. */
  applyTheme(theme: 'system' | 'light' | 'dark'): void;
}
