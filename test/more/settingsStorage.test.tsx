import { screen } from '@testing-library/react-native';

import { SETTINGS_STORAGE_KEY } from '~/stores/settingsStorage';
import { useSettingsStore } from '~/stores/settingsStore';

import { createFakeDevice } from '../fakes/createFakeDevice';
import { launchApp, press } from '../launchApp';
import { LEVEL_1_SETUP } from '../trainerActions';

const getSwissLocale = () => ({ languageCode: 'en', regionCode: 'CH' });

it('replaces an invalid stored setting with its default and keeps the others', async () => {
  const trainerSetup = { ...LEVEL_1_SETUP, scope: { kind: 'level', level: 'L9' } };

  await launchApp(await createFakeDevice({ settings: { trainerSetup, theme: 'dark' } }));

  expect(await screen.findByText('Start 20 questions')).toBeOnTheScreen();
  expect(useSettingsStore.getState().theme).toBe('dark');
});

it.each(['{"theme":', 'null'])(
  'uses the device’s region if the stored text is %s',
  async (text) => {
    const device = await createFakeDevice({ getLocale: getSwissLocale });
    await device.settingsStorage.setItem(SETTINGS_STORAGE_KEY, text);

    await launchApp(device);

    expect(useSettingsStore.getState().region).toBe('ch');
  },
);

it('leaves the stored settings untouched by a launch that cannot read them', async () => {
  const device = await createFakeDevice({ settings: { theme: 'dark' } });
  jest.spyOn(device.settingsStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await launchApp(device);

  await launchApp(device);

  expect(useSettingsStore.getState().theme).toBe('dark');
});

it('applies a setting that cannot be saved, and says so', async () => {
  const device = await launchApp();
  jest.spyOn(device.settingsStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

  await press('50', 'radio');

  expect(await screen.findByText(/^Your settings could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('Start 50 questions')).toBeOnTheScreen();
});
