import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { createI18n } from '~/i18n/createI18n';
import { DateTimePicker } from '~/platform/expo/DateTimePicker';
import { reminders } from '~/platform/expo/reminders';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(async () => null),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

beforeAll(() => jest.replaceProperty(Platform, 'OS', 'android'));

it('opens the picker dialog only when the value is pressed', () => {
  const onChange = jest.fn();
  const pickedDate = new Date(2027, 8, 1);
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
    onValueChange({}, pickedDate),
  );
  render(
    <I18nextProvider i18n={createI18n('de')}>
      <DateTimePicker
        mode="date"
        label="Termin"
        value={new Date(2027, 7, 20)}
        onChange={onChange}
      />
    </I18nextProvider>,
  );
  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Termin: 20. Aug. 2027' }));

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});

it('creates the notification channel before it requests the permission', async () => {
  await reminders.requestPermission('Daily reminder');

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});
