import { fireEvent, screen, within } from '@testing-library/react-native';

import { findTaxon, getSpeciesByIds } from '~/domain/catalog';
import { isInLevel } from '~/domain/search/listResults';

import { loadCatalog } from '../../dev/databases';
import { launchApp, openTab, press } from '../launchApp';
import { typeSearch } from '../species/speciesSteps';

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog();
});

async function openTaxonList() {
  await launchApp();
  await openTab('Families');
}

async function openFamily(scientificName) {
  await typeSearch(scientificName);
  await press(new RegExp(`^${scientificName}`));
  await screen.findByText('Characteristic features');
}

function getMembers(familyName, level = null) {
  const members = getSpeciesByIds(catalog, findTaxon(catalog, 'family', familyName).speciesIds);
  return members.filter((species) => isInLevel(species, level));
}

async function countOptionsAmong(species) {
  await screen.findByText('Quit');
  const names = species.map(({ scientificName }) => scientificName);
  return screen.getAllByText(new RegExp(`^(${names.join('|')})$`)).length;
}

it('lists the genera of the chosen level', async () => {
  await openTaxonList();

  await press('Genera', 'radio');
  await press('Level 1', 'radio');

  const genusCount = catalog.genera.filter(({ levels }) => levels.includes('L1')).length;
  expect(screen.getByText(`${genusCount} genera`)).toBeOnTheScreen();
});

it('finds a family by its former name', async () => {
  await openTaxonList();

  await typeSearch('Compositae');

  expect(screen.getByText('Synonym: Compositae')).toBeOnTheScreen();
});

it('shows the empty state if no family matches', async () => {
  await openTaxonList();

  await typeSearch('%');

  expect(screen.getByText('No families match.')).toBeOnTheScreen();
});

it('shows three images of member species', async () => {
  await openTaxonList();

  await openFamily('Ranunculaceae');

  expect(screen.getAllByRole('button', { name: /^Enlarge image of/ })).toHaveLength(3);
});

it('gives the credit of an image in the zoom', async () => {
  await openTaxonList();
  await openFamily('Ranunculaceae');

  fireEvent.press(screen.getAllByLabelText(/^Enlarge image of/)[0]);

  const viewer = within(screen.getByTestId('image-viewer'));
  expect(viewer.getByText(/schematic drawing|CC|Public domain/)).toBeOnTheScreen();
});

it('leads from a family to one of its genera', async () => {
  await openTaxonList();
  await openFamily('Ranunculaceae');

  await press('Genus Anemone');

  expect(await screen.findByRole('button', { name: 'Train this genus' })).toBeOnTheScreen();
});

it("carries the list's level into the members", async () => {
  await openTaxonList();
  await press('Level 1', 'radio');

  await openFamily('Ranunculaceae');

  const memberCount = getMembers('Ranunculaceae', 'L1').length;
  expect(screen.getByText(new RegExp(`^Members · ${memberCount} of`))).toBeOnTheScreen();
});

it('trains only members of the family', async () => {
  await openTaxonList();
  await openFamily('Ranunculaceae');

  await press('Train this family');

  expect(await countOptionsAmong(getMembers('Ranunculaceae'))).toBe(5);
});

it('trains only the members of the chosen level', async () => {
  await openTaxonList();
  await openFamily('Ranunculaceae');
  await press(/^Filter by level/, 'combobox');
  await press(/Bellis/, 'option');

  await press(/^Train \d+ species/);

  expect(await countOptionsAmong(getMembers('Ranunculaceae', 'L1'))).toBe(5);
});
