import { fireEvent, screen } from '@testing-library/react-native';

import { chooseValue, findValueChip, getMatchCount, openKey } from './keySteps';
import { createLargeTextDevice } from '../fakes/createLargeTextDevice';
import { press } from '../launchApp';

const YELLOW = 'Flower colour: Yellow';

describe('choices', () => {
  it('leaves as many species as the value announced', async () => {
    await openKey();
    const chip = await findValueChip(YELLOW);

    await chooseValue('Flower', YELLOW);

    expect(chip).toHaveAccessibleName(`${YELLOW}, ${getMatchCount()} species`);
  });

  it('counts the choices of a category in its tab', async () => {
    await openKey();

    await chooseValue('Flower', YELLOW);
    await chooseValue('Flower', 'Flower colour: Blue');

    expect(screen.getByRole('tab', { name: 'Flower, 2 choices' })).toBeSelected();
  });

  it('removes a choice through its chip', async () => {
    await openKey();
    await chooseValue('Flower', YELLOW);

    await press(`Remove ${YELLOW}`);

    expect(await findValueChip(YELLOW)).not.toBeChecked();
  });

  it('clears all choices on Reset', async () => {
    await openKey();
    await chooseValue('Flower', YELLOW);

    await press('Reset');

    expect(getMatchCount()).toBe(813);
  });

  it('restores the choices on Undo after Reset', async () => {
    await openKey();
    await chooseValue('Flower', YELLOW);
    await press('Reset');

    await press('Undo');

    expect(await findValueChip(YELLOW)).toBeChecked();
  });

  it('re-renders neither an unchanged value nor its row on a tap', async () => {
    await openKey();
    await findValueChip(YELLOW);
    // A render replaces the props object of every host element that it produces.
    const getHostProps = (text) => screen.getAllByText(text).at(-1).props;
    const [blueProps, headingProps, orangeProps] = ['Blue', 'Flower colour', 'Orange'].map(
      getHostProps,
    );

    await press(/^Flower colour: Orange,/, 'checkbox');

    expect(getHostProps('Blue')).toBe(blueProps);
    expect(getHostProps('Flower colour')).toBe(headingProps);
    expect(getHostProps('Orange')).not.toBe(orangeProps);
  });
});

describe('suggestion', () => {
  it('opens the suggested trait from another category', async () => {
    await openKey();
    await chooseValue('Habit', 'Plant group: Fern');

    await press('Best next: Frond division');

    expect(await findValueChip('Frond division: Lobed')).toBeOnTheScreen();
  });

  it('suggests another trait after a skip', async () => {
    await openKey();
    await chooseValue('Habit', 'Plant group: Fern');
    await press('Best next: Frond division');

    await press('Can’t tell');

    expect(
      screen.getByRole('button', { name: /^Best next: (?!Frond division)/ }),
    ).toBeOnTheScreen();
  });
});

describe('inapplicable traits', () => {
  async function openFlowerTraitsOfFerns() {
    await openKey();
    await chooseValue('Habit', 'Plant group: Fern');
    await press('Flower', 'tab');
  }

  it('collapses the flower traits for a fern', async () => {
    await openFlowerTraitsOfFerns();

    expect(screen.queryByRole('heading', { name: 'Flower colour' })).toBeNull();
  });

  it('shows them on request', async () => {
    await openFlowerTraitsOfFerns();

    await press(/characteristics do not apply/);

    expect(await findValueChip(YELLOW)).toHaveAccessibleName(`${YELLOW}, 0 species`);
  });
});

describe('help', () => {
  it('opens from the help button', async () => {
    await openKey();

    await press('Explain Flower colour');

    expect(await screen.findByText(/^Choose the main colour/)).toBeOnTheScreen();
  });

  it('opens on a long press of a value', async () => {
    await openKey();

    fireEvent(await findValueChip(YELLOW), 'longPress');

    expect(await screen.findByText(/^Choose the main colour/)).toBeOnTheScreen();
  });
});

describe('results', () => {
  it('names the trait that disagrees', async () => {
    await openKey();
    await chooseValue('Flower', 'Flower colour: Blue');
    await chooseValue('Habit', 'Plant group: Conifer');

    await press('Show results');

    expect((await screen.findAllByText('Flower colour: does not apply'))[0]).toBeOnTheScreen();
  });

  it('reminds the user that the plant may not be covered', async () => {
    await openKey();
    await chooseValue('Flower', YELLOW);

    await press('Show results');

    expect(await screen.findByText(/may not be among the 813 species/)).toBeOnTheScreen();
  });

  it('says what to do if no species is listed', async () => {
    await openKey();
    await chooseValue('Flower', 'Flower colour: Orange');
    await chooseValue('Leaf', 'Leaf shape: Needle');
    await chooseValue('Habit', 'Plant group: Fern');

    await press('Show results');

    expect(await screen.findByText('No species comes close')).toBeOnTheScreen();
  });
});

it('offers the suggestion and Reset on a small phone with large text', async () => {
  await openKey(await createLargeTextDevice());

  await chooseValue('Flower', YELLOW);

  expect(screen.getByRole('button', { name: /^Best next:/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reset' })).toBeOnTheScreen();
});

it('shows the safety note above the results on a small phone with large text', async () => {
  await openKey(await createLargeTextDevice());
  await chooseValue('Flower', YELLOW);

  await press('Show results');

  expect(await screen.findByText(/^Never eat a plant/)).toBeOnTheScreen();
});
