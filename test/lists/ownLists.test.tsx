import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp, openTab, press } from '../launchApp';
import { createDeviceWithList, findSpecies } from '../trainerActions';
import { openOwnLists, readLists, selectSpecies, submitListName } from './listActions';

const MEADOW_NAMES = ['Bellis perennis', 'Primula veris', 'Salvia pratensis'];
const UNKNOWN_SPECIES_ID = 99_999;

async function openMeadow(device?) {
  const runningDevice = await openOwnLists(device ?? (await createDeviceWithList(MEADOW_NAMES)));
  await press(/Meadow/);
  return runningDevice;
}

it('refuses a name that differs from another only in case and spaces', async () => {
  const device = await openOwnLists(await createDeviceWithList([]));
  await press('New list');
  await submitListName(' meadow ');
  expect(await screen.findByText('You already have a list with this name.')).toBeOnTheScreen();
  expect(await readLists(device)).toHaveLength(1);
});

it('creates one list on a double tap', async () => {
  const device = await openOwnLists();
  await press('New list');
  fireEvent.changeText(await screen.findByLabelText('List name'), 'Wetland');
  const button = screen.getByRole('button', { name: 'Create list' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByText('No species yet');
  expect(await readLists(device)).toHaveLength(1);
});

it('keeps the typed name if saving fails', async () => {
  const device = await openOwnLists();
  await press('New list');
  jest.spyOn(device.userConnection, 'run').mockRejectedValue(new Error('database or disk is full'));
  await submitListName('Wetland');
  // The toast is a sibling of the modal sheet, which queries otherwise skip.
  await screen.findByText(/storage is full/, { includeHiddenElements: true });
  expect(screen.getByLabelText('List name')).toHaveDisplayValue('Wetland');
});

it('copies a level', async () => {
  await openOwnLists();
  await press(/Copy a level/);
  await press(/^Bronze/);
  await press('Create list');
  expect(await screen.findByRole('heading', { name: 'Bronze copy' })).toBeOnTheScreen();
  expect(screen.getByText('275 species')).toBeOnTheScreen();
});

it('renames a list to another case of its own name', async () => {
  await openMeadow();
  await press('List options');
  await press('Rename');
  await submitListName('MEADOW', 'Save');
  await press('Back');
  expect(await screen.findByText('MEADOW')).toBeOnTheScreen();
});

it('keeps the list if its deletion is cancelled', async () => {
  const device = await openMeadow();
  await press('List options');
  await press('Delete list');
  await press('Cancel');
  expect(await readLists(device)).toHaveLength(1);
});

it('removes several species and restores them on undo', async () => {
  await openMeadow();
  await press('Select');
  await press(/Bellis perennis/, 'checkbox');
  await press(/Primula veris/, 'checkbox');
  await press('Remove 2 species');
  await screen.findByText('1 species');
  await press('Undo');
  expect(await screen.findByText('3 species')).toBeOnTheScreen();
});

it('undoes adding a whole level without removing the earlier species', async () => {
  await openMeadow();
  await press('Add species');
  await press('Level 1', 'radio');
  await press('Select all');
  await press('Add 197 species');
  await screen.findByText('200 species');
  await press('Undo');
  expect(await screen.findByText('3 species')).toBeOnTheScreen();
});

it('offers all levels if the level filter hides the species that was searched for', async () => {
  await openMeadow();
  await press('Add species');
  await press('Level 1', 'radio');
  fireEvent.changeText(screen.getByLabelText('Search names and synonyms'), 'Carex echinata');
  await press('Search all levels');
  expect(await screen.findByRole('checkbox', { name: /Carex echinata/ })).toBeOnTheScreen();
});

it('asks before a selection is discarded', async () => {
  await openMeadow();
  await press('Add species');
  await selectSpecies(['Caltha palustris']);
  await press('Back');
  await press('Discard');
  expect(await screen.findByText('3 species')).toBeOnTheScreen();
});

it('hides a species that the pack lacks, and keeps it when all others are removed', async () => {
  const device = await createDeviceWithList(MEADOW_NAMES);
  await device.userConnection.run("INSERT INTO own_list_species VALUES ('list', ?)", [
    UNKNOWN_SPECIES_ID,
  ]);
  await openMeadow(device);
  await press('Select');
  await press('Select all');
  await press('Remove 3 species');
  await screen.findByText('No species yet');
  expect(await readLists(device)).toMatchObject([{ speciesIds: [UNKNOWN_SPECIES_ID] }]);
});

it('shares the list as a CSV file', async () => {
  const device = await openMeadow();
  await press('List options');
  await press('Export as CSV');
  expect(device.fileExchange.shareFile).toHaveBeenCalledWith({
    name: 'Florula-Meadow.csv',
    mimeType: 'text/csv',
    text: expect.stringContaining('Bellis perennis;Gänseblümchen;Asteraceae'),
  });
});

it('reports a failed export', async () => {
  const device = await openMeadow();
  device.fileExchange.shareFile.mockRejectedValue(new Error('ENOSPC'));
  await press('List options');
  await press('Export as CSV');
  expect(await screen.findByText(/could not be exported/)).toBeOnTheScreen();
});

describe('from a portrait', () => {
  async function openAddToList() {
    const device = await launchApp(await createDeviceWithList([]));
    await openTab('Species');
    await press(/Abies alba/);
    await press('Add to list');
    return device;
  }

  it('adds the species to a list and removes it again', async () => {
    const device = await openAddToList();
    await press(/Meadow/, 'checkbox');
    await screen.findByRole('checkbox', { name: /Meadow/, checked: true });
    await press(/Meadow/, 'checkbox');
    await screen.findByRole('checkbox', { name: /Meadow/, checked: false });
    expect(await readLists(device)).toMatchObject([{ speciesIds: [] }]);
  });

  it('creates a list that holds the species', async () => {
    const device = await openAddToList();
    await press('New list');
    await submitListName('Conifers');
    await screen.findByRole('checkbox', { name: /Conifers/, checked: true });
    const { id } = await findSpecies('Abies alba');
    expect((await readLists(device))[1]).toMatchObject({ name: 'Conifers', speciesIds: [id] });
  });
});
