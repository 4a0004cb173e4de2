import { screen } from '@testing-library/react-native';

import { readLookalikes, readSpeciesPortrait } from '~/db/content/portraits';

import { openContentDatabase } from '../../dev/databases';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { launchApp, press } from '../launchApp';
import {
  answerWithFirstOption,
  createDeviceWithList,
  findSpecies,
  getOptions,
  goToNextQuestion,
  LEVEL_1_SETUP,
  pickOption,
  pickOtherOption,
  readTable,
  startListSession,
  startSession,
} from '../trainerActions';

const FIVE_UNLIKE_SPECIES = [
  'Bellis perennis',
  'Abies alba',
  'Poa annua',
  'Urtica dioica',
  'Viscum album',
];

async function readKeyFeature(scientificName: string) {
  const { id } = await findSpecies(scientificName);
  const portrait = await readSpeciesPortrait(await openContentDatabase(), id, 'en');
  return portrait.keyFeatures[0].text;
}

describe('setup', () => {
  it('is remembered after a restart', async () => {
    const device = await launchApp();
    await press('Covered', 'radio');
    await press('50', 'radio');

    await launchApp(device);

    expect(await screen.findByRole('radio', { name: 'Covered' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Start 50 questions' })).toBeOnTheScreen();
  });

  it('disables Start for an empty list', async () => {
    await launchApp(await createDeviceWithList([]));

    expect(await screen.findByRole('button', { name: /^Start/ })).toBeDisabled();
  });

  it('leads from an empty list to adding species', async () => {
    await launchApp(await createDeviceWithList([]));

    await press('Add species');

    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
  });

  it('falls back to Level 1 if the chosen list was deleted', async () => {
    const trainerSetup = { ...LEVEL_1_SETUP, scope: { kind: 'list', listId: 'deleted' } };

    await launchApp(await createFakeDevice({ settings: { trainerSetup } }));

    expect(await screen.findByText('200 not yet seen')).toBeOnTheScreen();
  });

  it('says that a BANU pool is an estimate', async () => {
    await launchApp();

    await press(/^Choose what to train/, 'combobox');
    await press(/BANU Bronze/, 'option');

    expect(await screen.findByText('275 not yet seen')).toBeOnTheScreen();
    expect(screen.getByText(/estimate, not the official list/)).toBeOnTheScreen();
  });
});

describe('an answer', () => {
  it('marks the wrong pick and the correct option, and hides the rest', async () => {
    await startListSession(['Bellis perennis']);

    const pickedName = await pickOtherOption('Bellis perennis');

    expect(getOptions()).toHaveLength(2);
    expect(screen.getByRole('button', { name: /Your pick/ })).toHaveTextContent(
      new RegExp(pickedName),
    );
    expect(screen.getByRole('button', { name: /Correct/ })).toHaveTextContent(/Bellis perennis/);
  });

  it('gives haptic feedback', async () => {
    const device = await startListSession(['Bellis perennis']);

    await pickOtherOption('Bellis perennis');

    expect(device.haptics.playError).toHaveBeenCalledTimes(1);
  });

  it('is followed by the key features on a first appearance', async () => {
    await startListSession(['Bellis perennis']);

    await pickOtherOption('Bellis perennis');

    expect(await screen.findByText(await readKeyFeature('Bellis perennis'))).toBeOnTheScreen();
  });

  it('can be undone, which restores the progress exactly', async () => {
    const device = await startListSession(['Bellis perennis']);
    await pickOption('Bellis perennis');
    await goToNextQuestion();
    await pickOption('Bellis perennis');
    await goToNextQuestion();
    const progressBefore = await readTable(device, 'progress');
    await pickOtherOption('Bellis perennis');

    await press('Undo');

    expect(await readTable(device, 'progress')).toEqual(progressBefore);
    expect(await readTable(device, 'attempt')).toHaveLength(2);
    expect(getOptions()).toHaveLength(5);
  });

  it('returns a new species to box 0 when undone', async () => {
    const device = await startListSession(['Bellis perennis']);
    await pickOption('Bellis perennis');

    await press('Undo');

    expect(await readTable(device, 'progress')).toEqual([]);
  });

  it('is taken back whole, with a message, if storage is full', async () => {
    const device = await startListSession(['Bellis perennis']);
    await device.userConnection.execute(
      `CREATE TRIGGER fill_disk BEFORE INSERT ON progress
       BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`,
    );

    await pickOption('Bellis perennis');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(await readTable(device, 'attempt')).toEqual([]);
    expect(getOptions()).toHaveLength(5);
  });
});

describe('telling two species apart', () => {
  it('uses the look-alike note', async () => {
    const [target, chosen] = [
      await findSpecies('Primula elatior'),
      await findSpecies('Primula veris'),
    ];
    const lookalikes = await readLookalikes(await openContentDatabase(), target.id, 'en');
    const { differences } = lookalikes.find(({ otherSpeciesId }) => otherSpeciesId === chosen.id);
    await startListSession(['Primula elatior']);

    await pickOption('Primula veris');

    expect(await screen.findByText(differences[0].otherState)).toBeOnTheScreen();
  });

  it('uses differing traits where there is no note', async () => {
    const device = await createDeviceWithList(FIVE_UNLIKE_SPECIES);
    const { id } = await findSpecies('Bellis perennis');
    await device.userConnection.run(
      "INSERT INTO progress VALUES (?, 1, '2027-05-01', 1, 1, 'right', '2027-04-30T08:00:00.000Z', NULL)",
      [id],
    );
    await launchApp(device);
    await startSession();

    await pickOption('Urtica dioica');

    expect(await screen.findByText('Flower colour: Green')).toBeOnTheScreen();
  });

  it('leads through Compare into a session on the pair', async () => {
    const device = await startListSession(['Primula elatior']);
    await pickOption('Primula veris');
    await press('Compare');

    await press('Train this pair');
    await screen.findByText('Which species is this?');

    const speciesIds = [
      (await findSpecies('Primula elatior')).id,
      (await findSpecies('Primula veris')).id,
    ];
    const sessions = await readTable(device, 'session ORDER BY started_at');
    expect(sessions.at(-1).scope).toBe(`species:${speciesIds}`);
  });
});

describe('a session', () => {
  it('opens the features by default for a drawing', async () => {
    await startListSession(['Bellis perennis']);

    expect(await screen.findByText(await readKeyFeature('Bellis perennis'))).toBeOnTheScreen();
  });

  it('keeps the answers and ends on Quit', async () => {
    const device = await startListSession(FIVE_UNLIKE_SPECIES);
    await answerWithFirstOption(2);

    await press('Quit');

    expect(await screen.findByText('2 learning')).toBeOnTheScreen();
    expect(await readTable(device, 'session')).toMatchObject([{ ended_at: expect.any(String) }]);
  });

  it('lists each missed species once in the summary', async () => {
    await startListSession(['Bellis perennis'], { length: 2 });
    for (let count = 0; count < 2; count++) {
      await pickOtherOption('Bellis perennis');
      await goToNextQuestion();
    }

    expect(screen.getByText('1 species to review')).toBeOnTheScreen();
  });

  it('starts anew on Again', async () => {
    const device = await startListSession(['Bellis perennis'], { length: 2 });
    await answerWithFirstOption(2);

    await press('Again');

    expect(await screen.findByLabelText('Question 1 of 2')).toBeOnTheScreen();
    expect(await readTable(device, 'session')).toHaveLength(2);
  });
});
