import { fireEvent, screen } from '@testing-library/react-native';

import { readTaxonPortrait } from '~/db/content/portraits';

import { openContentDatabase } from '../../dev/databases';
import { press } from '../launchApp';
import {
  findSpecies,
  getOptionNames,
  getOptions,
  goToNextQuestion,
  pickOption,
  readTable,
  startListSession,
} from '../trainerActions';

const getField = (label: string) =>
  screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');

async function writeAnswer(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(getField(label), text);
  }
  await press('Check');
}

describe('written mode', () => {
  const startWrittenSession = (setup?) =>
    startListSession(['Lamium purpureum'], { mode: 'written', ...setup });

  it('switches autocorrect and suggestions off', async () => {
    await startWrittenSession();

    expect(getField('Species').props).toMatchObject({ autoCorrect: false, spellCheck: false });
  });

  it('passes a typo and shows the spelling', async () => {
    await startWrittenSession();

    await writeAnswer({ Species: 'Lamium purpurem', Family: 'Lamiaceae' });

    expect(screen.getByText('2.5 / 2.5')).toBeOnTheScreen();
    expect(screen.getByText('Spelling: Lamium purpureum')).toBeOnTheScreen();
  });

  it('counts the species as right even if the family is wrong', async () => {
    const device = await startWrittenSession();

    await writeAnswer({ Species: 'Lamium purpureum', Family: 'Rosaceae' });

    expect(await readTable(device, 'progress')).toMatchObject([{ last_result: 'right' }]);
  });

  it('counts the genus alone as wrong, and stores the species that was named', async () => {
    const device = await startWrittenSession();

    await writeAnswer({ Species: 'Lamium album', Family: 'Lamiaceae' });

    const { id } = await findSpecies('Lamium album');
    expect(await readTable(device, 'attempt')).toMatchObject([
      { correct: 0, chosen_species_id: id },
    ]);
  });

  it('sums the exam points in the summary', async () => {
    await startWrittenSession({ length: 1 });
    await writeAnswer({ Species: 'Lamium', Family: 'Lamiaceae' });

    await goToNextQuestion();

    expect(screen.getByText('1.5 of 2.5 exam points')).toBeOnTheScreen();
  });
});

describe('family and genus training', () => {
  it('offers five different families', async () => {
    await startListSession(['Lamium purpureum'], { subject: 'family' });

    const names = getOptions().map((option) => getOptionNames(option)[1]);

    expect(new Set(names.filter((name) => name.endsWith('aceae'))).size).toBe(5);
  });

  it('keeps its own progress and leaves the species in its box', async () => {
    const device = await startListSession(['Lamium purpureum'], { subject: 'family' });

    await pickOption('Lamiaceae');

    expect(await readTable(device, 'taxon_progress')).toMatchObject([
      { subject: 'family', taxon_name: 'Lamiaceae', box: 1, last_result: 'right' },
    ]);
    expect(await readTable(device, 'progress')).toEqual([]);
  });

  it('grades a written genus', async () => {
    const device = await startListSession(['Lamium purpureum'], {
      subject: 'genus',
      mode: 'written',
    });

    await writeAnswer({ Genus: 'lamium' });

    expect(await readTable(device, 'taxon_attempt')).toMatchObject([
      { taxon_name: 'Lamium', correct: 1 },
    ]);
  });

  it('describes a family by its features, without a picture', async () => {
    const { family } = await findSpecies('Lamium purpureum');
    const { features } = await readTaxonPortrait(await openContentDatabase(), family, 'en');

    await startListSession(['Lamium purpureum'], { subject: 'familyFeatures' });

    expect(await screen.findByText(features[0].text)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Enlarge image')).toBeNull();
  });
});
