import { screen } from '@testing-library/react-native';

import { readSpeciesImages } from '~/db/content/images';

import { loadCatalog, openContentDatabase } from '../../dev/databases';
import { press } from '../launchApp';
import {
  chooseSort,
  getListedSpecies,
  openPortrait,
  openSpeciesList,
} from '../species/speciesSteps';

const collator = new Intl.Collator('de');

function expectAlphabeticalOrder(names) {
  const normalizedNames = names.map((name) => name.replace(/'/g, '').replace(/[-×.,()\s]+/g, ' '));
  expect(normalizedNames).toEqual([...normalizedNames].sort(collator.compare));
}

it('check 1: the Bronze filter lists exactly 275 species', async () => {
  await openSpeciesList();

  await press('Bronze', 'radio');

  expect(screen.getByText('275 species')).toBeOnTheScreen();
  expect(getListedSpecies()).toHaveLength(275);
});

it('check 2: sorting by common name orders the rows by German name', async () => {
  await openSpeciesList();

  await chooseSort('Common name');

  expectAlphabeticalOrder(getListedSpecies().map(({ commonNameDe }) => commonNameDe));
  expect(screen.getByText(getListedSpecies()[0].commonNameDe)).toBeOnTheScreen();
});

it('check 2: switching back to scientific name orders the rows by Latin name', async () => {
  await openSpeciesList();
  await chooseSort('Common name');

  await chooseSort('Scientific name');

  expectAlphabeticalOrder(getListedSpecies().map(({ scientificName }) => scientificName));
  expect(screen.getByText('Abies alba')).toBeOnTheScreen();
});

it('check 3: a portrait shows at least 4 images, synonyms, family, genus and levels', async () => {
  await openPortrait('Ranunculus ficaria');

  expect(screen.getAllByRole('button', { name: /^Image \d+ of/ }).length).toBeGreaterThanOrEqual(4);
  expect(screen.getByText('Ficaria verna')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Family Ranunculaceae' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Genus Ranunculus' })).toBeOnTheScreen();
  for (const badge of ['200', '400', '600', 'Bronze', 'Silver']) {
    expect(screen.getByText(badge)).toBeOnTheScreen();
  }
});

it('check 3: every species has at least 4 images', async () => {
  const database = await openContentDatabase();
  const { species } = await loadCatalog();

  const galleries = await Promise.all(species.map(({ id }) => readSpeciesImages(database, id)));

  expect(Math.min(...galleries.map((images) => images.length))).toBeGreaterThanOrEqual(4);
});
