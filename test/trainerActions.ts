import { screen, within } from '@testing-library/react-native';

import { loadCatalog } from '../dev/databases';
import { createFakeDevice } from './fakes/createFakeDevice';
import { launchApp, press } from './launchApp';

export const LEVEL_1_SETUP = {
  scope: { kind: 'level', level: 'L1' },
  subject: 'species',
  mode: 'mc',
  length: 10,
};

let catalog;

export async function findSpecies(scientificName: string) {
  catalog ??= await loadCatalog();
  return catalog.species.find((species) => species.scientificName === scientificName);
}

/** Returns a device whose Trainer tab is set to an own list of the named species. */
export async function createDeviceWithList(scientificNames: string[], setup = {}) {
  const trainerSetup = { ...LEVEL_1_SETUP, scope: { kind: 'list', listId: 'list' }, ...setup };
  const device = await createFakeDevice({ settings: { trainerSetup } });
  await device.userConnection.run(
    "INSERT INTO own_list (id, name, created_at) VALUES ('list', 'Meadow', '2027-05-01T08:00:00.000Z')",
  );
  for (const name of scientificNames) {
    const { id } = await findSpecies(name);
    await device.userConnection.run("INSERT INTO own_list_species VALUES ('list', ?)", [id]);
  }
  return device;
}

export async function startSession() {
  await press(/^Start \d+ questions/);
  await screen.findByRole('button', { name: 'Quit' });
}

/** Launches the app and starts a session on the named species. Returns the device. */
export async function startListSession(scientificNames: string[], setup = {}) {
  const device = await launchApp(await createDeviceWithList(scientificNames, setup));
  await startSession();
  return device;
}

export function getOptions() {
  return within(screen.getByTestId('answer-options')).getAllByRole('button');
}

/** Returns the common and the scientific name of an option. */
export function getOptionNames(option) {
  const getText = (node) => (typeof node === 'string' ? node : node.children.map(getText).join(''));
  const isOutermostText = (node) => node.type === 'Text' && node.props.maxFontSizeMultiplier;
  return option.findAll(isOutermostText).map(getText).slice(0, 2);
}

export async function pickOption(scientificName: string) {
  await press(new RegExp(`${scientificName}$`));
}

export async function pickOtherOption(scientificName: string) {
  const names = getOptions().map((option) => getOptionNames(option)[1]);
  const otherName = names.find((name) => name !== scientificName);
  await pickOption(otherName);
  return otherName;
}

export async function goToNextQuestion() {
  await press(/^(Next|See result)$/);
}

/** Answers `questionCount` multiple-choice questions with their first option. */
export async function answerWithFirstOption(questionCount: number) {
  for (let index = 0; index < questionCount; index++) {
    await pickOption(getOptionNames(getOptions()[0])[1]);
    await goToNextQuestion();
  }
}

export function readTable(device, table: string) {
  return device.userDatabase.read((connection) => connection.getRows(`SELECT * FROM ${table}`));
}
