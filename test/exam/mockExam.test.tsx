import { act, fireEvent, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';
import { BackHandler, Platform } from 'react-native';

import { loadCatalog } from '../../dev/databases';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { changeAppState, launchApp, press } from '../launchApp';
import { LEVEL_1_SETUP, readTable } from '../trainerActions';

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog();
});

async function openIntro(level = 'L1') {
  const trainerSetup = { ...LEVEL_1_SETUP, scope: { kind: 'level', level } };
  const device = await launchApp(await createFakeDevice({ settings: { trainerSetup } }));
  await press('Mock exam');
  return device;
}

/** Returns the device and the drawn species. */
async function startExam(level = 'L1') {
  const device = await openIntro(level);
  await press('Start mock exam');
  await screen.findByRole('button', { name: 'Quit' });
  const rows = await readTable(device, 'mock_exam_answer');
  return { device, plants: rows.map((row) => catalog.speciesById.get(row.species_id)) };
}

async function typeAnswer(speciesText, familyText = '') {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Species'), speciesText));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Family'), familyText));
}

async function handIn() {
  await press('All plants');
  await press('Hand in');
  await press('Hand in now');
}

describe('the intro', () => {
  it('states the format of the level', async () => {
    await openIntro();
    expect(await screen.findByLabelText('30 minutes')).toBeOnTheScreen();
    expect(screen.getByText('Pass with 40, distinction with 45.')).toBeOnTheScreen();
    expect(screen.queryByText('Practice format')).toBeNull();
  });

  it('labels a format that is not fully known as practice', async () => {
    await openIntro('L2');
    expect(await screen.findByText('Practice format')).toBeOnTheScreen();
  });
});

describe('a running exam', () => {
  it('is stored once for two taps on Start', async () => {
    const device = await openIntro();
    const startButton = await screen.findByRole('button', { name: 'Start mock exam' });

    await act(async () => {
      fireEvent.press(startButton);
      fireEvent.press(startButton);
    });

    await screen.findByLabelText('Question 1 of 20');
    expect(await readTable(device, 'mock_exam')).toHaveLength(1);
  });

  it('draws different species of its pool, as many as the format says', async () => {
    const { plants } = await startExam('SILVER');
    expect(new Set(plants.filter(({ levels }) => levels.includes('SILVER'))).size).toBe(32);
  });

  it('gives no feedback on an answer', async () => {
    const { device, plants } = await startExam();
    await typeAnswer('Unknown plant');
    await press('Next');
    await press('Previous plant');
    expect(screen.queryByText(plants[0].scientificName)).toBeNull();
    expect(device.haptics.playError).not.toHaveBeenCalled();
  });

  it('marks answered plants in the overview and jumps to any plant', async () => {
    await startExam();
    await typeAnswer('Abies alba');
    await press('All plants');
    expect(screen.getByLabelText('Plant 1, answered')).toBeOnTheScreen();
    await press('Plant 12, not answered');
    expect(await screen.findByLabelText('Question 12 of 20')).toBeOnTheScreen();
  });

  it('resumes at the same plant with its typed text after a killed process', async () => {
    const { device } = await startExam();
    await press('Next');
    await typeAnswer('Primula ela', 'Prim');
    await launchApp(device);
    await press(/Mock exam in progress/);
    expect(await screen.findByLabelText('Question 2 of 20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Primula ela');
    expect(screen.getByLabelText('Family')).toHaveDisplayValue('Prim');
  });

  it('counts the time in the background', async () => {
    const { device } = await startExam();
    await changeAppState('background');
    device.time = addMinutes(device.time, 12);
    await changeAppState('active');
    expect(await screen.findByText('18:00 left')).toBeOnTheScreen();
  });

  it('is handed in when the time is up', async () => {
    const { device, plants } = await startExam();
    await typeAnswer(plants[0].scientificName);
    device.time = addMinutes(device.time, 30);
    expect(await screen.findByText('2 of 50 points')).toBeOnTheScreen();
  });

  it('is handed in if the time ran out while the process was dead', async () => {
    const { device, plants } = await startExam();
    await typeAnswer(plants[0].scientificName);
    device.time = addMinutes(device.time, 600);
    await launchApp(device);
    await press(/time is up/);
    expect(await screen.findByText('2 of 50 points')).toBeOnTheScreen();
  });

  it('asks before Quit and then offers to resume', async () => {
    await startExam();
    await press('Quit');
    await press('Leave exam');
    expect(await screen.findByRole('button', { name: 'Resume mock exam' })).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    const { device } = await startExam();
    await press('Quit');
    await press('Leave exam');
    await press('Discard');
    await press('Discard exam');
    await screen.findByRole('button', { name: 'Start mock exam' });
    expect(await readTable(device, 'mock_exam_answer')).toEqual([]);
  });

  it('keeps answers that could not be stored, and hands them in on Retry', async () => {
    const { device, plants } = await startExam();
    const run = jest
      .spyOn(device.userConnection, 'run')
      .mockRejectedValue(new Error('database or disk is full'));
    await typeAnswer(plants[0].scientificName);
    await handIn();
    await screen.findByText('Your exam could not be handed in');
    run.mockRestore();
    await press('Retry');
    expect(await screen.findByText('2 of 50 points')).toBeOnTheScreen();
  });

  it('leaves out a species that the pack no longer has', async () => {
    const { device } = await startExam();
    await device.userConnection.run(
      'UPDATE mock_exam_answer SET species_id = 99999 WHERE question_index = 0',
    );
    await launchApp(device);
    await press(/Mock exam in progress/);
    await handIn();
    expect(await screen.findByText('0 of 47.5 points')).toBeOnTheScreen();
  });
});

describe('Android’s back button', () => {
  let listeners, platform, addListener;
  beforeEach(() => {
    listeners = new Set();
    platform = jest.replaceProperty(Platform, 'OS', 'android');
    addListener = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });
  afterEach(() => {
    platform.restore();
    addListener.mockRestore();
  });

  const pressBack = () => act(async () => [...listeners].reverse().some((listener) => listener()));

  it('asks before it leaves the exam', async () => {
    await startExam();
    await pressBack();
    expect(await screen.findByText('Leave the exam?')).toBeOnTheScreen();
  });

  it('is ignored while the exam is being handed in', async () => {
    const { device } = await startExam();
    let unblock;
    jest
      .spyOn(device.userConnection, 'run')
      .mockReturnValueOnce(new Promise((resolve) => (unblock = resolve)));
    await handIn();

    await pressBack();
    await act(async () => unblock());

    await screen.findByText('Your answers');
    await press('Back');
    expect(await screen.findByText('Your results')).toBeOnTheScreen();
  });
});

describe('a handed-in exam', () => {
  it('awards a distinction for correct answers throughout', async () => {
    const { plants } = await startExam();
    for (const [index, { scientificName, family }] of plants.entries()) {
      await typeAnswer(scientificName, family.scientificName);
      await press(index < plants.length - 1 ? 'Next' : 'Hand in');
    }
    await press('Hand in now');
    expect(await screen.findByText('50 of 50 points')).toBeOnTheScreen();
    expect(screen.getByText('Passed with distinction')).toBeOnTheScreen();
  });

  it('moves no box', async () => {
    const { device, plants } = await startExam();
    await typeAnswer(plants[0].scientificName);
    await handIn();
    await screen.findByText('Your answers');
    expect(await readTable(device, 'progress')).toEqual([]);
  });

  it('shows how an answer was graded', async () => {
    const { plants } = await startExam();
    await typeAnswer(plants[0].genus.scientificName, plants[0].family.scientificName);
    await handIn();
    await press(/You wrote/);
    expect(await screen.findByText('1.5 / 2.5')).toBeOnTheScreen();
  });

  it('leads into a session on the missed species', async () => {
    const { plants } = await startExam();
    await typeAnswer(plants[0].scientificName);
    await handIn();
    await press('Train 19 missed species');
    expect(await screen.findByLabelText('Question 1 of 19')).toBeOnTheScreen();
  });

  it('is listed in the history under the format it was taken in', async () => {
    const { device } = await startExam();
    await handIn();
    await screen.findByText('Your answers');
    await device.userConnection.run(
      "UPDATE mock_exam SET format = json_set(format, '$.familyPoints', 1)",
    );
    await launchApp(device);
    await press('Mock exam');
    expect(await screen.findByRole('button', { name: /0 of 60 points/ })).toBeOnTheScreen();
  });
});
