import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { updateSettings } from '~/stores/settingsStore';

import { createFakeDevice } from '../fakes/createFakeDevice';
import { press } from '../launchApp';
import { getListedSpecies, openSpeciesList, typeSearch } from './speciesSteps';

it('starts in the default sort order', async () => {
  await openSpeciesList(await createFakeDevice({ settings: { defaultSort: 'common' } }));

  expect(screen.getByRole('combobox', { name: 'Sort by: Common name' })).toBeOnTheScreen();
});

it('follows a change of the default sort order', async () => {
  await openSpeciesList();

  await act(async () => updateSettings({ defaultSort: 'common' }));

  expect(screen.getByRole('combobox', { name: 'Sort by: Common name' })).toBeOnTheScreen();
});

it('says that a hit came through a synonym', async () => {
  await openSpeciesList();

  await typeSearch('Ficaria verna');

  expect(screen.getByText('Synonym: Ficaria verna')).toBeOnTheScreen();
});

it('says that the hits are near spellings', async () => {
  await openSpeciesList();

  await typeSearch('Belis perenis');

  expect(screen.getByText('Similar spellings')).toBeOnTheScreen();
});

it('shows the empty state for %', async () => {
  await openSpeciesList();

  await typeSearch('%');

  expect(screen.getByText('No species match.')).toBeOnTheScreen();
});

it('announces that nothing matches', async () => {
  await openSpeciesList();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await typeSearch('%');

  await waitFor(() => expect(announce).toHaveBeenCalledWith('No species match.'));
});

it('offers all levels when the filter hides every hit', async () => {
  await openSpeciesList();
  await press('Bronze', 'radio');
  await typeSearch('Acer opalus');

  await press('Search all levels');

  expect(getListedSpecies()).toMatchObject([{ scientificName: 'Acer opalus' }]);
});

it('jumps to the first species of a letter', async () => {
  await openSpeciesList();
  await press('Jump to a letter');

  await press('U');

  const first = getListedSpecies().find(({ scientificName }) => scientificName.startsWith('U'));
  expect(await screen.findByText(first.scientificName)).toBeOnTheScreen();
});

it('disables a letter without species', async () => {
  await openSpeciesList();

  await press('Jump to a letter');

  expect(screen.getByRole('button', { name: 'Y' })).toBeDisabled();
});
