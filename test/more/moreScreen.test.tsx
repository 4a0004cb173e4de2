import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import initSqlJs from 'sql.js';

import { useSettingsStore } from '~/stores/settingsStore';

import { readContentDatabaseBytes } from '../../dev/databases';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { createMemoryPackStorage } from '../fakes/memoryPackStorage';
import { dumpTables, insertSampleRecords } from '../fixtures/sampleRecords';
import { launchApp, openTab, press } from '../launchApp';
import { createContentPack, getInstalledFiles } from '../packs';

async function openMore(device?) {
  device = await launchApp(device);
  await openTab('More');
  return device;
}

async function chooseOption(label, option) {
  await press(new RegExp(`^${label}:`), 'combobox');
  await press(option, 'option');
}

describe('settings', () => {
  it.each([
    ['Common names', 'English', { nameLanguage: 'en' }],
    ['Region', 'Switzerland', { region: 'ch' }],
    ['Default sort', 'Common name', { defaultSort: 'common' }],
    ['Theme', 'Dark', { theme: 'dark' }],
  ])('keeps %s at %s after a restart', async (label, option, expectedSettings) => {
    const device = await openMore();

    await chooseOption(label, option);
    await launchApp(device);

    expect(useSettingsStore.getState()).toMatchObject(expectedSettings);
  });

  it('switches the interface language without a restart', async () => {
    await openMore();

    await chooseOption('App language', 'Deutsch');

    expect(await screen.findByText('Deine Daten')).toBeOnTheScreen();
  });
});

describe('resetting trainer progress', () => {
  let device;
  let previousTables;

  beforeEach(async () => {
    device = await createFakeDevice();
    await insertSampleRecords(device.userDatabase);
    await openMore(device);
    await press(/Reset trainer progress/);
    previousTables = await dumpTables(device.userDatabase);
  });

  it('empties every table except lists, notes, exam dates and the outbox', async () => {
    await press('Reset progress');

    await screen.findByText('Your trainer progress has been reset.');
    const tables = await dumpTables(device.userDatabase);
    const { own_list, own_list_species, note, exam_date, feedback_outbox } = previousTables;
    expect(
      Object.fromEntries(Object.entries(tables).filter(([, rows]) => rows.length > 0)),
    ).toEqual({
      own_list,
      own_list_species,
      note,
      exam_date,
      feedback_outbox,
    });
  });

  it('deletes nothing on Cancel', async () => {
    await press('Cancel');

    expect((await dumpTables(device.userDatabase)).attempt).toEqual(previousTables.attempt);
  });
});

describe('image credits', () => {
  const SOURCE_URL = 'https://www.example.org/photos/1';

  beforeEach(async () => {
    const database = new (await initSqlJs()).Database(readContentDatabaseBytes());
    database.run(
      `UPDATE image SET kind = 'photo', credit = 'Author ' || id, license = 'CC-BY-SA-4.0',
         source_url = ? WHERE position < 2`,
      [SOURCE_URL],
    );
    const files = getInstalledFiles(await createContentPack(database.export()));
    await openMore(await createFakeDevice({ packStorage: createMemoryPackStorage(files) }));
    await press(/Image credits/);
    await screen.findByText(/resized, and some were cropped/);
  });

  it('shows species, author, licence and source', async () => {
    const [firstRow] = await screen.findAllByRole('link');

    expect(firstRow).toHaveTextContent(/Abies albaAuthor \d+CC BY-SA 4.0 · example.org/);
  });

  it('opens the source of an image', async () => {
    const [firstAuthor] = await screen.findAllByText(/^Author/);

    await press(new RegExp(`${firstAuthor.props.children}\\b`), 'link');

    expect(Linking.openURL).toHaveBeenLastCalledWith(SOURCE_URL);
  });
});

it('states the limits of the data under Data sources', async () => {
  await openMore();

  await press(/Data sources/);

  expect(await screen.findByText('Never eat a plant on this app’s word')).toBeOnTheScreen();
  expect(screen.getByText('Bronze and Silver are approximate')).toBeOnTheScreen();
  expect(screen.getByText('Not yet checked by a botanist')).toBeOnTheScreen();
});

it('states under About that the app complements field excursions', async () => {
  await openMore();

  await press(/About/);

  expect(await screen.findByText(/complements field excursions/)).toBeOnTheScreen();
});
