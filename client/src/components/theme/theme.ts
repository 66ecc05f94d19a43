import { vars } from 'nativewind';
import { createContext, use } from 'react';
import palettes from './palettes.json';

export type Scheme = keyof typeof palettes;
export type Tone = keyof typeof palettes.light;

export interface Theme {
  scheme: Scheme;
  colors: Record<Tone, string>;
  /** The CSS variables behind the colour classes, as a style. A modal needs them set again. */
  variables: ReturnType<typeof vars>;
}

function themeFor(scheme: Scheme): Theme {
  const colors = palettes[scheme];
  return {
    scheme,
    colors,
    variables: vars(
      Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value])),
    ),
  };
}

export const THEMES = { light: themeFor('light'), dark: themeFor('dark') };
export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
