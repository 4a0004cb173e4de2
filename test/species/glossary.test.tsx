import { screen } from '@testing-library/react-native';

import { readGlossary } from '~/db/content/glossary';

import { openContentDatabase } from '../../dev/databases';
import { launchApp, openTab, press } from '../launchApp';
import { openPortrait, typeSearch } from './speciesSteps';

let rhizome;
beforeAll(async () => {
  const glossary = await readGlossary(await openContentDatabase(), 'en');
  rhizome = glossary.entriesByForm.get('rhizome');
});

async function openGlossary() {
  await launchApp();
  await openTab('More');
  await press(/Glossary/);
}

it('opens the definition of a term in a portrait', async () => {
  await openPortrait('Anemone nemorosa');

  await press('rhizome', 'link');

  expect(await screen.findByText(rhizome.definition)).toBeOnTheScreen();
});

it('finds a term by an inflected form', async () => {
  await openGlossary();

  await typeSearch('rhizomes');

  expect(await screen.findByText(rhizome.definition)).toBeOnTheScreen();
});

it('shows the empty state if no term matches', async () => {
  await openGlossary();

  await typeSearch('%');

  expect(await screen.findByText('No terms match.')).toBeOnTheScreen();
});
