import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { launchApp, openTab, press } from '../launchApp';

const REGULAR_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export async function openKey(device?) {
  if (!device) Dimensions.set({ window: REGULAR_WINDOW, screen: REGULAR_WINDOW });
  await launchApp(device);
  await openTab('Key');
}

/** `label` has the form "Flower colour: Yellow". */
export function findValueChip(label: string) {
  return screen.findByRole('checkbox', { name: new RegExp(`^${label},`) });
}

export async function chooseValue(category: string, label: string) {
  await press(new RegExp(`^${category}(,|$)`), 'tab');
  await press(new RegExp(`^${label},`), 'checkbox');
}

export function getMatchCount() {
  return parseInt(screen.getByText(/^\d+ (match|species)$/).props.children);
}
