import { Dimensions } from 'react-native';

import { createFakeDevice } from './createFakeDevice';

const SMALL_WINDOW = { width: 320, height: 568, scale: 2, fontScale: 2 };

/** Also resizes the window, which stays small for the rest of the test file. */
export function createLargeTextDevice() {
  Dimensions.set({ window: SMALL_WINDOW, screen: SMALL_WINDOW });
  return createFakeDevice({ getFontScale: () => SMALL_WINDOW.fontScale });
}
