import { fireEvent, screen } from '@testing-library/react-native';

import { chooseValue, getMatchCount, openKey } from '../key/keySteps';
import { press } from '../launchApp';

it('check 4: shows the hint if the results are opened with nothing selected', async () => {
  await openKey();

  await press('Show results');

  expect(await screen.findByText('Choose at least one characteristic.')).toBeOnTheScreen();
});

it('check 5: lowers the count for yellow flowers, and again for opposite leaves', async () => {
  await openKey();
  const initialCount = getMatchCount();

  await chooseValue('Flower', 'Flower colour: Yellow');
  const yellowCount = getMatchCount();
  await chooseValue('Leaf', 'Leaf arrangement: Opposite');

  expect(yellowCount).toBeLessThan(initialCount);
  expect(getMatchCount()).toBeLessThan(yellowCount);
});

it('check 5: lists only species with a score of 0.5 or more, best first', async () => {
  await openKey();
  await chooseValue('Flower', 'Flower colour: Yellow');
  await chooseValue('Leaf', 'Leaf arrangement: Opposite');

  await press('Show results');

  expect((await screen.findAllByText(/^\d+%$/))[0]).toHaveTextContent('100%');
  // The list is virtualised, so the rows that are not mounted are read from its data.
  const { data } = screen.UNSAFE_root.find(({ props }) => props.data?.[0]?.score).props;
  const scores = data.map(({ score }) => score);
  expect(scores).toEqual([...scores].sort((first, second) => second - first));
  expect(scores.at(-1)).toBe(0.5);
});

it('check 6: opens the help text and example images on a long press of a trait', async () => {
  await openKey();

  fireEvent(await screen.findByRole('heading', { name: 'Flower colour' }), 'longPress');

  expect(await screen.findByText(/^Choose the main colour/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Example of Yellow: \w+/ })).toBeOnTheScreen();
});
