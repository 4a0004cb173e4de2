import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createFakeDevice } from './fakes/createFakeDevice';
import { launchApp, openTab } from './launchApp';

async function openSpeciesList(fontScale: number) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  await launchApp(await createFakeDevice({ getFontScale: () => fontScale }));
  await openTab('Species');
}

it('leaves long names unchanged at the default text size', async () => {
  await openSpeciesList(1);

  expect(await screen.findByText('Acer pseudoplatanus')).toBeOnTheScreen();
});

it('lets a long name break at its syllables under large text', async () => {
  await openSpeciesList(2);

  expect(await screen.findByText('Acer pseudo\u00ADplatanus')).toBeOnTheScreen();
});
