import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { changeAppState, press } from '../launchApp';
import { openPortrait } from './speciesSteps';

const SCIENTIFIC_NAME = 'Bellis perennis';
const NOTE = 'On the lawn by the station';

async function typeNote(text) {
  const field = await screen.findByLabelText('Your note');
  await act(async () => fireEvent.changeText(field, text));
}

async function readNoteTexts(device) {
  const rows = await device.userConnection.getRows('SELECT text FROM note');
  return rows.map(({ text }) => text);
}

/** Returns a function that makes writes to `note` succeed again. */
async function failNoteWrites(device) {
  await device.userConnection.execute(
    "CREATE TRIGGER fail_note BEFORE INSERT ON note BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END",
  );
  return () => device.userConnection.execute('DROP TRIGGER fail_note');
}

afterEach(() => jest.useRealTimers());

it('saves a note after the debounce', async () => {
  const device = await openPortrait(SCIENTIFIC_NAME);

  await typeNote(NOTE);

  await waitFor(async () => expect(await readNoteTexts(device)).toEqual([NOTE]));
});

it('saves a note at once when the app goes to the background', async () => {
  const device = await openPortrait(SCIENTIFIC_NAME);
  await screen.findByLabelText('Your note');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await typeNote(NOTE);

  await changeAppState('background');

  expect(await readNoteTexts(device)).toEqual([NOTE]);
});

it('shows a note after leaving the portrait and restarting', async () => {
  const device = await openPortrait(SCIENTIFIC_NAME);
  await typeNote(NOTE);
  await press('Back');

  await openPortrait(SCIENTIFIC_NAME, device);

  expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
});

it('keeps the text across leaving the portrait if the write fails', async () => {
  await failNoteWrites(await openPortrait(SCIENTIFIC_NAME));
  await typeNote(NOTE);
  await press('Back');

  await press(new RegExp(`^${SCIENTIFIC_NAME}`));

  expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});

it('saves a failed note on Retry', async () => {
  const device = await openPortrait(SCIENTIFIC_NAME);
  const restoreWrites = await failNoteWrites(device);
  await typeNote(NOTE);
  await screen.findByText(/^Not saved yet/);
  await restoreWrites();

  await press('Retry');

  expect(await readNoteTexts(device)).toEqual([NOTE]);
});
