import { act, screen, waitFor } from '@testing-library/react-native';

import { getIndexFileName, getMemberFileName } from '~/services/content/packLayout';

import { changeAppState, launchApp, press, renderApp } from '../launchApp';
import { encodeText, getInstalledFiles, hashBytes, hashFiles } from '../packs';
import { createDeviceWithServer, getFileNames } from './serverDevice';

const DOWNLOAD_BUTTON = /^Download \d/;

const findTabs = () => screen.findByLabelText('More');

async function createFreshSetup() {
  const setup = await createDeviceWithServer();
  setup.files.clear();
  return setup;
}

/** Starts the download, and holds the connection once content.db has arrived. */
async function startHeldDownload() {
  const setup = await createFreshSetup();
  const { device, server, files } = setup;
  const releaseConnection = server.holdAt(server.pack.index.files[1].offset);
  renderApp(device);
  await press(DOWNLOAD_BUTTON);
  await waitFor(() => expect(files.has(getFileNames(server.pack)[0])).toBe(true));
  server.ranges = [];
  return { ...setup, releaseConnection };
}

describe('a first launch', () => {
  it('hides the splash screen and downloads nothing without consent', async () => {
    const { device, server } = await createFreshSetup();

    renderApp(device);
    await screen.findByRole('button', { name: DOWNLOAD_BUTTON });

    expect(device.hideSplashScreen).toHaveBeenCalled();
    expect(server.ranges).toEqual([]);
  });

  it('installs the pack and opens the tabs', async () => {
    const { device, server, files } = await createFreshSetup();
    renderApp(device);

    await press(DOWNLOAD_BUTTON);
    await findTabs();

    expect(hashFiles(files)).toEqual(hashFiles(getInstalledFiles(server.pack)));
  });

  it('offers the download on Retry after being offline', async () => {
    const { device, server } = await createFreshSetup();
    server.fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    renderApp(device);
    await screen.findByText('No connection');

    await press('Retry');

    expect(await screen.findByRole('button', { name: DOWNLOAD_BUTTON })).toBeOnTheScreen();
  });

  it('names 1.6 GB if a pack of that size meets less than 1.8 GB of free space', async () => {
    const { device, server } = await createFreshSetup();
    const files = Array.from({ length: 100 }, (_, index) => ({
      path: index === 0 ? 'content.db' : `${index}.webp`,
      offset: index * 16e6,
      sizeBytes: 16e6,
      sha256: hashBytes(encodeText(`${index}`)),
    }));
    const indexBytes = encodeText(JSON.stringify({ files }));
    const manifest = { ...server.pack.manifest, fileCount: 100, sha256: hashBytes(indexBytes) };
    server.pack = { manifest, indexBytes };
    device.packStorage.freeBytes = 1.8e9 - 1;

    renderApp(device);

    expect(await screen.findByText('Not enough storage: about 1.6 GB needed.')).toBeOnTheScreen();
  });

  it('shows the busy overlay if the content check takes long', async () => {
    const { device } = await createDeviceWithServer();
    device.packStorage.openDatabase = () => new Promise(() => {});

    renderApp(device);

    expect(await screen.findByText('Checking content')).toBeOnTheScreen();
    expect(device.hideSplashScreen).toHaveBeenCalled();
  });
});

describe('an interrupted download', () => {
  it('keeps the screen awake until Pause', async () => {
    const { device } = await startHeldDownload();
    const releaseScreen = device.keepScreenAwake.mock.results[0].value;
    expect(releaseScreen).not.toHaveBeenCalled();

    await press('Pause');

    expect(releaseScreen).toHaveBeenCalled();
  });

  it('continues on Resume without the stored files', async () => {
    const { server, releaseConnection } = await startHeldDownload();
    await press('Pause');
    releaseConnection();

    await press('Resume');
    await findTabs();

    expect(server.getRequestedPaths()).not.toContain('content.db');
  });

  it('stays paused after a restart', async () => {
    const { device, server } = await startHeldDownload();
    await press('Pause');

    renderApp(device);
    await screen.findByRole('button', { name: DOWNLOAD_BUTTON });

    expect(server.ranges).toEqual([]);
  });

  it('edge case 8: continues by itself after a killed process', async () => {
    const { device, server, files } = await startHeldDownload();
    const missingCount = getFileNames(server.pack).filter((name) => !files.has(name)).length;
    server.beforeChunk = null;

    await launchApp(device);

    expect(server.getRequestedPaths()).toHaveLength(missingCount);
  });

  it('continues by itself on a return to the foreground', async () => {
    const { server } = await startHeldDownload();
    await changeAppState('background');
    server.beforeChunk = null;

    await changeAppState('active');

    expect(await findTabs()).toBeOnTheScreen();
  });

  it('continues by itself when the network is back', async () => {
    const { device, server } = await createFreshSetup();
    server.beforeChunk = () => Promise.reject(new Error('Connection reset'));
    renderApp(device);
    await press(DOWNLOAD_BUTTON);
    await screen.findByText('No connection');
    device.network.setOnline(false);
    server.beforeChunk = null;

    await act(async () => device.network.setOnline(true));

    expect(await findTabs()).toBeOnTheScreen();
  });

  it('edge case 9: completes on Retry after a login page', async () => {
    const { device, server } = await createFreshSetup();
    server.answerRange = () => ({ bytes: encodeText('<html>Sign in</html>') });
    renderApp(device);
    await press(DOWNLOAD_BUTTON);
    await screen.findByText('The download did not arrive intact');
    server.answerRange = null;

    await press('Retry');

    expect(await findTabs()).toBeOnTheScreen();
  });

  it('edge case 11: shows a storage message on a full disk, then resumes', async () => {
    const { device, server, files } = await createFreshSetup();
    const { writeFile } = device.packStorage;
    device.packStorage.writeFile = async (...parameters) => {
      if (files.size >= 50) throw new Error('write failed: ENOSPC (No space left on device)');
      return writeFile(...parameters);
    };
    renderApp(device);
    await press(DOWNLOAD_BUTTON);
    await screen.findByText(/^Not enough storage/);
    device.packStorage.writeFile = writeFile;
    server.ranges = [];
    const missingPaths = server.pack.index.files
      .filter((member) => !files.has(getMemberFileName(member)))
      .map(({ path }) => path);

    await press('Retry');
    await findTabs();

    expect(missingPaths.length).toBeLessThan(server.pack.index.files.length);
    expect(server.getRequestedPaths().sort()).toEqual(missingPaths.sort());
  });
});

describe('a later launch', () => {
  it('edge case 11: opens with 100 MB free', async () => {
    const { device } = await createDeviceWithServer();
    device.packStorage.freeBytes = 100e6;

    renderApp(device);

    expect(await findTabs()).toBeOnTheScreen();
  });

  it('reads no image', async () => {
    const { device } = await createDeviceWithServer();
    const readFile = jest.spyOn(device.packStorage, 'readFile');

    await launchApp(device);

    expect(readFile).not.toHaveBeenCalledWith(expect.stringMatching(/\.webp$/));
  });

  it.each([
    ['content.db', (pack) => getFileNames(pack)[0], ['content.db']],
    ['index', (pack) => getIndexFileName(pack.manifest), []],
    ['manifest', () => 'manifest.json', []],
  ])('repairs a damaged %s and fetches no image', async (_name, getFileName, expectedPaths) => {
    const { device, server, files } = await createDeviceWithServer();
    files.set(getFileName(server.pack), encodeText('damaged'.repeat(1000)));

    await launchApp(device);

    expect(server.getRequestedPaths()).toEqual(expectedPaths);
    expect(hashFiles(files)).toEqual(hashFiles(getInstalledFiles(server.pack)));
  });

  it('explains a damaged content.db while offline', async () => {
    const { device, server, files } = await createDeviceWithServer();
    files.delete(getFileNames(server.pack)[0]);
    server.fetch.mockRejectedValue(new TypeError('Network request failed'));

    renderApp(device);

    expect(await screen.findByText(/^Some files are missing or damaged/)).toBeOnTheScreen();
  });
});
