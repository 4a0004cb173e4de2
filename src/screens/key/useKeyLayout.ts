import { useWindowDimensions } from 'react-native';

// Window heights in points, divided by the font scale.
const MIN_HEIGHT_FOR_FIXED_HEADER = 720;
const MIN_HEIGHT_FOR_CANDIDATES = 600;
// The window width in points, divided by the font scale.
const MIN_WIDTH_FOR_TWO_COLUMNS = 340;

interface KeyLayout {
  /** The header scrolls with the traits, and the count bar is reduced. */
  isCompact: boolean;
  hasCandidateStrip: boolean;
  /** Example images take the full width. */
  isSingleColumn: boolean;
}

export function useKeyLayout(): KeyLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isCompact: height / fontScale < MIN_HEIGHT_FOR_FIXED_HEADER,
    hasCandidateStrip: height / fontScale >= MIN_HEIGHT_FOR_CANDIDATES,
    isSingleColumn: width / fontScale < MIN_WIDTH_FOR_TWO_COLUMNS,
  };
}
