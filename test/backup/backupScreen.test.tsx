import { screen, waitFor } from '@testing-library/react-native';

import { createBackupFile } from '~/services/backup/backupFile';
import { useSettingsStore } from '~/stores/settingsStore';

import { createPickedFile } from './createPickedFile';
import { blockUserDatabase } from '../blockUserDatabase';
import { createFakeDevice } from '../fakes/createFakeDevice';
import {
  createSampleDatabase,
  dumpTables,
  insertSampleRecords,
  SAMPLE_SETTINGS,
} from '../fixtures/sampleRecords';
import { launchApp, openTab, press } from '../launchApp';

let device;
let backupText;

async function openBackupScreen() {
  await launchApp(device);
  await openTab('More');
  await press(/Backup/);
}

async function pickFile(text) {
  device.fileExchange.pickFile.mockResolvedValueOnce(createPickedFile(text));
  await press('Choose backup file');
}

async function restoreBackup() {
  await pickFile(backupText);
  await press('Replace with backup');
  await screen.findByText('Your backup has been restored.');
}

beforeEach(async () => {
  device = await createFakeDevice();
  backupText = (await createBackupFile(await createSampleDatabase(), SAMPLE_SETTINGS, device.time))
    .text;
});

it('shares one file with the records and the settings', async () => {
  device = await createFakeDevice({ settings: { theme: 'dark' } });
  await insertSampleRecords(device.userDatabase);
  await openBackupScreen();

  await press('Save backup');

  await waitFor(() => expect(device.fileExchange.shareFile).toHaveBeenCalledTimes(1));
  const [{ name, text }] = device.fileExchange.shareFile.mock.lastCall;
  expect(name).toBe('florula-backup-2027-05-10.json');
  expect(JSON.parse(text)).toMatchObject({
    settings: { theme: 'dark' },
    tables: { attempt: JSON.parse(backupText).tables.attempt },
  });
});

it('reports full storage when the file cannot be written', async () => {
  device.fileExchange.shareFile.mockRejectedValue(new Error('ENOSPC'));
  await openBackupScreen();

  await press('Save backup');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

it('restores nothing if the preview is cancelled', async () => {
  await openBackupScreen();
  await pickFile(backupText);
  await screen.findByText('Saved on 10 May 2027, 10:00');

  await press('Cancel');

  expect((await dumpTables(device.userDatabase)).attempt).toEqual([]);
  expect(useSettingsStore.getState().theme).toBe('system');
});

it('refuses an empty, a truncated and a newer backup with the records intact', async () => {
  await insertSampleRecords(device.userDatabase);
  await openBackupScreen();
  const expectedTables = await dumpTables(device.userDatabase);

  await pickFile('');
  await screen.findByText(/The file is empty/);
  await pickFile(backupText.slice(0, -100));
  await screen.findByText(/incomplete or damaged/);
  await pickFile(JSON.stringify({ ...JSON.parse(backupText), schemaVersion: 999 }));
  await screen.findByText(/newer version of Florula/);

  expect(await dumpTables(device.userDatabase)).toEqual(expectedTables);
});

it('refuses a backup with an invalid setting', async () => {
  await openBackupScreen();

  await pickFile(backupText.replace('"hour":7', '"hour":25'));

  expect(await screen.findByText(/incomplete or damaged/)).toBeOnTheScreen();
});

it('stores no duplicate attempt when a backup is restored twice', async () => {
  await openBackupScreen();

  await restoreBackup();
  await restoreBackup();

  const { attempt } = await dumpTables(device.userDatabase);
  expect(attempt.map(({ id }) => id)).toEqual(['attempt-1', 'attempt-2']);
});

it('shows the restored records and applies the restored settings', async () => {
  await openBackupScreen();

  await restoreBackup();

  expect(await screen.findByText('3')).toBeOnTheScreen();
  expect(useSettingsStore.getState()).toMatchObject(SAMPLE_SETTINGS);
});

it('reports a failed restore after the user has left the screen', async () => {
  await openBackupScreen();
  await pickFile(backupText);
  await screen.findByText('Saved on 10 May 2027, 10:00');
  const unblock = blockUserDatabase(device);
  await press('Replace with backup');
  await press('Back');

  await unblock(new Error('disk I/O error'));

  expect(await screen.findByText('Not restored. Nothing has changed.')).toBeOnTheScreen();
});

it('shows the restored list on the Trainer tab, which was loaded before the restore', async () => {
  await openBackupScreen();
  await restoreBackup();

  await press('Back');
  await openTab('Trainer');

  expect(await screen.findByText('Frühblüher')).toBeOnTheScreen();
});

it('sends the feedback that a backup holds as queued', async () => {
  backupText = backupText.replace('"sent"', '"queued"');
  await openBackupScreen();

  await restoreBackup();

  await waitFor(() =>
    expect(device.fetch.mock.calls.map(([request]) => request.url)).toContain(
      `${device.apiUrl}/feedback`,
    ),
  );
});

it('schedules the reminder of the backup', async () => {
  await openBackupScreen();

  await restoreBackup();

  expect(device.reminders.scheduleDailyReminder).toHaveBeenLastCalledWith(
    expect.objectContaining({ hour: 7, minute: 30 }),
  );
});

it('switches the restored reminder off if the permission is refused', async () => {
  device.reminders.requestPermission.mockResolvedValue(false);
  await openBackupScreen();

  await restoreBackup();

  expect(useSettingsStore.getState().reminder).toEqual({ isEnabled: false, hour: 7, minute: 30 });
});
