import { THEMES } from '../../../components';

const { light, dark } = THEMES;

/** The stage is lit the same in both themes. */
export const STAGE = {
  night: light.colors.night,
  red: light.colors.accent,
  deepRed: light.colors['accent-pressed'],
  white: light.colors.white,
  glow: dark.colors['accent-ink'],
  gold: dark.colors.warn,
};
