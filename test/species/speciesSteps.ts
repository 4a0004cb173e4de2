import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp, openTab, press } from '../launchApp';

export async function typeSearch(query: string) {
  const field = await screen.findByRole('searchbox');
  await act(async () => fireEvent.changeText(field, query));
}

export async function openSpeciesList(device?) {
  device = await launchApp(device);
  await openTab('Species');
  return device;
}

export async function openPortrait(scientificName: string, device?) {
  device = await openSpeciesList(device);
  await typeSearch(scientificName);
  await press(new RegExp(`^${scientificName}`));
  await screen.findByText('Key features');
  return device;
}

/** The list is virtualised, so its rows are read from its data. */
export function getListedSpecies() {
  const [list] = screen.UNSAFE_getAllByProps({ testID: 'species-list' });
  return list.props.data.map(({ item }) => item);
}

export async function chooseSort(label: string) {
  await press(/^Sort by/, 'combobox');
  await press(label, 'option');
}
