import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AccessibilityInfo } from 'react-native';
import initSqlJs from 'sql.js';

import { loadCatalog, readContentDatabaseBytes } from '../../dev/databases';
import { chooseValue, findValueChip, getMatchCount } from '../key/keySteps';
import { launchApp, openTab, press, renderApp } from '../launchApp';
import { changePack, createContentPack, encodeText, getInstalledFiles, hashFiles } from '../packs';
import { answerWithFirstOption, LEVEL_1_SETUP, startSession } from '../trainerActions';
import { createDeviceWithServer, getFileNames, openStorageScreen } from './serverDevice';
import { readUserRecords, seedUserRecords } from './userRecords';

const NOTICE = /^New content is available/;

async function createUpdateSetup(manifestOverrides = {}) {
  const setup = await createDeviceWithServer({ settings: { trainerSetup: LEVEL_1_SETUP } });
  const changes = { 'images/new.webp': new Uint8Array(300_000) };
  setup.server.pack = changePack(setup.server.pack, changes, {
    version: '2.0.0',
    ...manifestOverrides,
  });
  return setup;
}

async function startUpdate() {
  await press('View');
  await press(/^Download \d/);
}

describe('an update', () => {
  it('is announced with the size of the differing files', async () => {
    const { device } = await createUpdateSetup();

    await launchApp(device);

    expect(await screen.findByText('New content is available (0.3 MB).')).toBeOnTheScreen();
  });

  it('is shown on the More tab', async () => {
    await launchApp((await createUpdateSetup()).device);

    await openTab('More');

    expect(await screen.findByText('Update available')).toBeOnTheScreen();
  });

  it('is announced only after a session that runs when the network returns', async () => {
    const { device, server } = await createUpdateSetup();
    server.fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    device.network.setOnline(false);
    await launchApp(device);
    await waitFor(() => expect(server.fetch).toHaveBeenCalled());
    await startSession();

    await act(async () => device.network.setOnline(true));
    await answerWithFirstOption(1);
    expect(screen.queryByText(NOTICE)).toBeNull();
    await press('Quit');

    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
  });

  it('does not disturb a session during which it completes', async () => {
    const { device, server, files } = await createUpdateSetup();
    const releaseConnection = server.holdAt(0);
    await launchApp(device);
    await startUpdate();
    await press('Back');
    await startSession();

    releaseConnection();
    await waitFor(() => expect(files.has('staged-manifest.json')).toBe(true));
    await answerWithFirstOption(LEVEL_1_SETUP.length);

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('takes effect on the next launch, also offline', async () => {
    const { device, server } = await createUpdateSetup();
    await launchApp(device);
    await startUpdate();
    await screen.findByText('The update is ready');
    server.fetch.mockRejectedValue(new TypeError('Network request failed'));

    await launchApp(device);
    await openStorageScreen();

    expect(screen.getByText('2.0.0')).toBeOnTheScreen();
  });

  it('keeps the choices of the key although it renumbers the trait values', async () => {
    const database = new (await initSqlJs()).Database(readContentDatabaseBytes());
    database.exec('UPDATE trait_value SET id = id + 5000');
    for (const table of ['trait_value_text', 'trait_condition', 'trait_example', 'species_trait']) {
      database.exec(`UPDATE ${table} SET trait_value_id = trait_value_id + 5000`);
    }
    const { device, server } = await createDeviceWithServer();
    server.pack = await createContentPack(database.export());
    await launchApp(device);
    await openTab('Key');
    await chooseValue('Flower', 'Flower colour: Yellow');
    const matchCount = getMatchCount();

    await openStorageScreen();
    await press(/^Download \d/);
    await press('Use it now');
    await screen.findByRole('button', { name: /^Start \d+ questions/ });
    await openTab('Key');

    expect(await findValueChip('Flower colour: Yellow')).toBeChecked();
    expect(getMatchCount()).toBe(matchCount);
  });

  it('edge case 13: asks for an app update on a newer format, and keeps the old pack', async () => {
    const { device, files } = await createUpdateSetup({ formatVersion: 2 });

    await launchApp(device);
    await openStorageScreen();

    expect(await screen.findByText('Please update the app')).toBeOnTheScreen();
    expect(hashFiles(files)).toEqual(hashFiles(getInstalledFiles(device.contentPack)));
  });
});

describe('edge case 14: a pack that moves, inserts and drops a species', () => {
  /** Applies the update, with records on the moved and the dropped species. */
  async function applyChangedPack(scope) {
    const { species } = await loadCatalog();
    const [moved, dropped] = species.filter(({ levels }) => levels.includes('L1'));
    const database = new (await initSqlJs()).Database(readContentDatabaseBytes());
    database.exec(`
      DELETE FROM species_level WHERE species_id = ${moved.id} AND level_code = 'L1';
      CREATE TEMP TABLE inserted AS SELECT * FROM species WHERE id = ${moved.id};
      UPDATE inserted SET id = 0, sci_name = 'Aaa nova';
      INSERT INTO species SELECT * FROM inserted;
      DELETE FROM species WHERE id = ${dropped.id};
      DELETE FROM image WHERE species_id = ${dropped.id};
      DELETE FROM species_level WHERE species_id = ${dropped.id};
      DELETE FROM species_trait WHERE species_id = ${dropped.id};`);
    const settings = { trainerSetup: { ...LEVEL_1_SETUP, scope } };
    const { device, server, files } = await createDeviceWithServer({ settings });
    files.set(`${getFileNames(server.pack)[0]}-wal`, encodeText('stale log'));
    server.pack = await createContentPack(database.export());
    await seedUserRecords(device, [moved.id, dropped.id]);
    const recordsBefore = await readUserRecords(device);

    await launchApp(device);
    await screen.findByText('2 learned');
    await startUpdate();
    await press('Use it now');
    await screen.findByRole('button', { name: /^Start \d+ questions/ });
    return { device, server, files, recordsBefore };
  }
  const LIST_SCOPE = { kind: 'list', listId: 'list' };

  it('keeps every user record', async () => {
    const { device, recordsBefore } = await applyChangedPack(LIST_SCOPE);

    expect(await readUserRecords(device)).toEqual(recordsBefore);
  });

  it('keeps the moved species learned in its list, and hides the dropped one', async () => {
    await applyChangedPack(LIST_SCOPE);

    expect(await screen.findByText('1 learned')).toBeOnTheScreen();
    expect(screen.getByText('100% learned')).toBeOnTheScreen();
  });

  it('counts neither species in Level 1', async () => {
    await applyChangedPack(LEVEL_1_SETUP.scope);

    expect(await screen.findByText('0 learned')).toBeOnTheScreen();
  });

  it('removes the old database and its -wal file', async () => {
    const { server, files } = await applyChangedPack(LIST_SCOPE);

    expect(hashFiles(files)).toEqual(hashFiles(getInstalledFiles(server.pack)));
  });
});

describe('a repair', () => {
  it('replaces a missing image after the launch', async () => {
    const { device, server, files } = await createDeviceWithServer();
    const fileName = getFileNames(server.pack)[5];
    files.delete(fileName);

    await launchApp(device);

    await waitFor(() => expect(files.has(fileName)).toBe(true));
    expect(server.getRequestedPaths()).toHaveLength(1);
  });

  it('is announced if it cannot start offline', async () => {
    const { device, server, files } = await createDeviceWithServer();
    files.delete(getFileNames(server.pack)[5]);
    server.fetch.mockRejectedValue(new TypeError('Network request failed'));

    await launchApp(device);

    expect(await screen.findByText('Some pictures are missing or damaged.')).toBeOnTheScreen();
  });

  it('replaces an altered image on "Check content"', async () => {
    const { device, server, files } = await createDeviceWithServer();
    files.set(getFileNames(server.pack)[5], encodeText('altered'));
    await launchApp(device);
    await openStorageScreen();

    await press('Check content');
    await screen.findByText('Content repaired');

    expect(hashFiles(files)).toEqual(hashFiles(getInstalledFiles(server.pack)));
  });

  it('tells a screen reader the result of "Check content"', async () => {
    await launchApp((await createDeviceWithServer()).device);
    await openStorageScreen();

    await press('Check content');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'All files are intact',
      ),
    );
  });

  it('confirms intact content on "Check content" while offline', async () => {
    const { device, server } = await createDeviceWithServer();
    server.fetch.mockRejectedValue(new TypeError('Network request failed'));
    await launchApp(device);
    await openStorageScreen();

    await press('Check content');

    expect(await screen.findByText('All files are intact')).toBeOnTheScreen();
  });
});

it('edge case 12: loads images from the moved documents directory while offline', async () => {
  const { device, server, files } = await createDeviceWithServer();
  files.clear();
  renderApp(device);
  await press(/^Download \d/);
  await screen.findByLabelText('More');
  device.packStorage.directoryUri = 'file:///moved/pack/';
  server.fetch.mockRejectedValue(new TypeError('Network request failed'));

  await launchApp(device);
  await startSession();

  const uris = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);
  const storedUris = [...files.keys()].map((fileName) => `file:///moved/pack/${fileName}`);
  expect(storedUris).toEqual(expect.arrayContaining(uris));
});
