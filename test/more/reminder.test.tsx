import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '~/stores/settingsStore';

import { createFakeDevice } from '../fakes/createFakeDevice';
import { changeAppState, launchApp, openTab, press } from '../launchApp';

const ENABLED_SETTINGS = { reminder: { isEnabled: true, hour: 19, minute: 0 } };

async function openReminder(settings = {}) {
  const { reminders } = await launchApp(await createFakeDevice({ settings }));
  await openTab('More');
  await press(/Reminder/);
  return reminders;
}

async function setSwitch(value) {
  const element = await screen.findByRole('switch');
  await act(async () => fireEvent(element, 'valueChange', value));
}

function expectScheduled(reminders, expectedFields) {
  return waitFor(() =>
    expect(reminders.scheduleDailyReminder).toHaveBeenLastCalledWith(
      expect.objectContaining(expectedFields),
    ),
  );
}

it('is off by default and requests no permission', async () => {
  const reminders = await openReminder();

  expect(await screen.findByRole('switch')).not.toBeChecked();
  expect(reminders.requestPermission).not.toHaveBeenCalled();
  expect(reminders.scheduleDailyReminder).not.toHaveBeenCalled();
});

it('requests the permission and schedules when switched on', async () => {
  const reminders = await openReminder();

  await setSwitch(true);

  expect(reminders.requestPermission).toHaveBeenCalledTimes(1);
  await expectScheduled(reminders, { hour: 19, minute: 0, title: 'Time for your plants' });
});

it('stays off and offers the system settings if the permission is refused', async () => {
  const reminders = await openReminder();
  reminders.requestPermission.mockResolvedValue(false);
  reminders.hasPermission.mockResolvedValue(false);

  await setSwitch(true);

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(reminders.scheduleDailyReminder).not.toHaveBeenCalled();
});

it('detects a withdrawn permission on foreground', async () => {
  const reminders = await openReminder(ENABLED_SETTINGS);
  reminders.hasPermission.mockResolvedValue(false);

  await changeAppState('active');

  expect(await screen.findByText('Notifications are not allowed')).toBeOnTheScreen();
});

it('reschedules when the time changes', async () => {
  const reminders = await openReminder(ENABLED_SETTINGS);

  fireEvent(await screen.findByLabelText('Time'), 'change', new Date(2027, 4, 10, 6, 45));

  await expectScheduled(reminders, { hour: 6, minute: 45 });
});

it('reschedules when the language changes', async () => {
  const reminders = await openReminder(ENABLED_SETTINGS);

  await act(async () => updateSettings({ interfaceLanguage: 'de' }));

  await expectScheduled(reminders, { title: 'Zeit für deine Pflanzen' });
});

it('cancels when switched off', async () => {
  const reminders = await openReminder(ENABLED_SETTINGS);

  await setSwitch(false);

  expect(reminders.cancelDailyReminder).toHaveBeenCalledTimes(1);
});

it('reports a failure to schedule', async () => {
  const reminders = await openReminder();
  reminders.scheduleDailyReminder.mockRejectedValue(new Error('Scheduling failed'));

  await setSwitch(true);

  expect(await screen.findByText(/reminder could not be updated/)).toBeOnTheScreen();
});
