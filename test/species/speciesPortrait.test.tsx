import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { writeProgress } from '~/db/user/progress';

import { loadCatalog } from '../../dev/databases';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { press } from '../launchApp';
import { openPortrait, typeSearch } from './speciesSteps';

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog();
});

it('says that a species has no synonyms', async () => {
  const species = catalog.species.find(
    ({ synonyms, germanChecklistName }) => synonyms.length === 0 && !germanChecklistName,
  );

  await openPortrait(species.scientificName);

  expect(screen.getByText('No synonyms')).toBeOnTheScreen();
});

it('marks a poisonous species', async () => {
  await openPortrait('Taxus baccata');

  expect(screen.getByText('Poisonous')).toBeOnTheScreen();
});

it('states origin and Red List status in words', async () => {
  await openPortrait('Impatiens glandulifera');

  expect(
    screen.getByText(/^Neophyte, introduced after 1500\sRed List: not assessed$/),
  ).toBeOnTheScreen();
});

it('shows a placeholder for an image that fails to load', async () => {
  await openPortrait('Bellis perennis');
  const page = await screen.findByRole('button', { name: /^Image 1 of/ });

  await act(async () => page.findByType(Image).props.onError());

  expect(screen.getByText('Image not available')).toBeOnTheScreen();
});

it('shows the name in the header once the gallery has scrolled away', async () => {
  await openPortrait('Taxus baccata');
  const { commonNameDe } = catalog.species.find(
    ({ scientificName }) => scientificName === 'Taxus baccata',
  );

  fireEvent.scroll(screen.getByText('Key features'), {
    nativeEvent: { contentOffset: { y: 900 } },
  });

  expect(screen.getAllByText(commonNameDe)).toHaveLength(2);
});

it('shows the box, the last result and the due date', async () => {
  const device = await createFakeDevice();
  const { id } = catalog.species.find(({ scientificName }) => scientificName === 'Bellis perennis');
  const progress = {
    box: 3,
    dueAt: '2027-05-13',
    seen: 3,
    correct: 3,
    lastResult: 'right',
    lastAskedAt: '2027-05-09T08:00:00Z',
    lastImageId: null,
  };
  await device.userDatabase.write((connection) =>
    writeProgress(connection, 'species', id, progress),
  );

  await openPortrait('Bellis perennis', device);

  expect(await screen.findByText('Box 3')).toBeOnTheScreen();
  expect(screen.getByText('Right last time · due in 3 days')).toBeOnTheScreen();
});

it('opens the portrait of the family', async () => {
  await openPortrait('Bellis perennis');

  await press('Family Asteraceae');

  expect(await screen.findByRole('button', { name: 'Train this family' })).toBeOnTheScreen();
});

it('leads from a look-alike to Compare', async () => {
  await openPortrait('Allium ursinum');

  await press(/Colchicum autumnale/);

  expect(await screen.findByRole('button', { name: 'Train this pair' })).toBeOnTheScreen();
});

it('compares with a species found by search', async () => {
  await openPortrait('Bellis perennis');
  await press(/Compare with…/);
  await typeSearch('Taxus');

  await press(/Taxus baccata/);

  await screen.findByRole('button', { name: 'Train this pair' });
  expect(screen.getAllByText('Taxus baccata')).not.toHaveLength(0);
});

it('does not offer a species for comparison with itself', async () => {
  await openPortrait('Bellis perennis');
  await press(/Compare with…/);

  await typeSearch('Bellis perennis');

  expect(screen.getByText('No species match.')).toBeOnTheScreen();
});

it('opens an error report that names the species', async () => {
  await openPortrait('Bellis perennis');

  await press('Report an error');

  expect(await screen.findByDisplayValue(/^Error in Bellis perennis/)).toBeOnTheScreen();
});

it('opens the sheet of own lists', async () => {
  await openPortrait('Bellis perennis');

  await press('Add to list');

  expect(await screen.findByRole('heading', { name: 'Add to list' })).toBeOnTheScreen();
});
