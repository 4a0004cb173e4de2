import { screen } from '@testing-library/react-native';

import { createLargeTextDevice } from '../fakes/createLargeTextDevice';
import { launchApp, openTab, press } from '../launchApp';
import { getListedSpecies, openPortrait, openSpeciesList } from './speciesSteps';

it('filters the species list by level', async () => {
  await openSpeciesList(await createLargeTextDevice());

  await press('Bronze', 'radio');

  expect(getListedSpecies()).toHaveLength(275);
});

it('shows the caption of an image once, without a line limit', async () => {
  await openPortrait('Acer opalus', await createLargeTextDevice());

  expect(screen.getByText(/drawing$/).props.numberOfLines).toBeUndefined();
});

it('shows the trainer box in the portrait', async () => {
  await openPortrait('Acer opalus', await createLargeTextDevice());

  expect(await screen.findByText('Box 0')).toBeOnTheScreen();
});

it('switches from families to genera with a picker', async () => {
  await launchApp(await createLargeTextDevice());
  await openTab('Families');
  await press(/^Show families or genera/, 'combobox');

  await press('Genera', 'option');

  expect(screen.getByText(/^\d+ genera$/)).toBeOnTheScreen();
});
