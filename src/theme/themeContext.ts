import { createContext, useContext } from 'react';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export const IsDarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  return useContext(IsDarkThemeContext);
}

/** Returns the token values, for props that take no class name (SVG, icons, animated styles). */
export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}
