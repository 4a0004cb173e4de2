import { createContext, useContext } from 'react';

// iOS offers scales above 3, at which a single botanical name no longer fits on a line.
export const MAX_FONT_SCALE = 2;

/** Below this width, measured in unscaled points, a long German word can exceed a row. */
const MIN_REGULAR_TEXT_WIDTH = 260;

export function isLargeText(fontScale: number, windowWidth: number): boolean {
  return windowWidth / Math.min(fontScale, MAX_FONT_SCALE) < MIN_REGULAR_TEXT_WIDTH;
}

export const IsLargeTextContext = createContext(false);

/** Returns true if the system's text size leaves so little width that layouts should stack. */
export function useIsLargeText(): boolean {
  return useContext(IsLargeTextContext);
}
