import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../fakes/createFakeDevice';
import { press } from '../launchApp';
import { openOwnLists, selectSpecies, submitListName } from '../lists/listActions';
import { answerWithFirstOption, findSpecies, LEVEL_1_SETUP, readTable } from '../trainerActions';

const WETLAND_NAMES = ['Caltha palustris', 'Carex elata', 'Lythrum salicaria'];

it('check 11: a list trains only its species, and deleting it keeps their progress', async () => {
  const device = await createFakeDevice({ settings: { trainerSetup: LEVEL_1_SETUP } });
  await openOwnLists(device);
  await press('New list');
  await submitListName('Wetland');
  await press('Add species');
  await selectSpecies(WETLAND_NAMES);
  await press('Add 3 species');

  await press('Train');
  await screen.findByTestId('answer-options');
  await answerWithFirstOption(10);
  await press('Done');

  const attempts = await readTable(device, 'attempt');
  const wetlandSpecies = await Promise.all(WETLAND_NAMES.map(findSpecies));
  expect(attempts).toHaveLength(10);
  expect(new Set(attempts.map((attempt) => attempt.species_id))).toEqual(
    new Set(wetlandSpecies.map(({ id }) => id)),
  );
  const progress = await readTable(device, 'progress');
  expect(progress).toHaveLength(3);

  await press('List options');
  await press('Delete list');
  await screen.findByText('Delete “Wetland”?');
  await press('Delete list');

  expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
  expect(screen.queryByText('Wetland')).toBeNull();
  expect(await readTable(device, 'progress')).toEqual(progress);
});
