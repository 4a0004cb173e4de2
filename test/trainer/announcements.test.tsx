import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { press } from '../launchApp';
import { goToNextQuestion, pickOption, pickOtherOption, startListSession } from '../trainerActions';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
beforeEach(() => announce.mockClear());

const expectAnnouncement = (message: string) =>
  waitFor(() => expect(announce).toHaveBeenCalledWith(message));

it('announces the solution after a wrong answer', async () => {
  await startListSession(['Bellis perennis']);

  await pickOtherOption('Bellis perennis');

  await expectAnnouncement('Wrong. The answer is Bellis perennis');
});

it('announces the revealed name', async () => {
  await startListSession(['Bellis perennis'], { mode: 'covered' });

  await press('Reveal');

  await expectAnnouncement('Bellis perennis');
});

it.each([
  [10, 'Question 2 of 10'],
  [1, 'Session complete: 1 of 1 correct'],
])('announces what follows the first of %i questions', async (length, expectedMessage) => {
  await startListSession(['Bellis perennis'], { length });
  await pickOption('Bellis perennis');

  await goToNextQuestion();

  await expectAnnouncement(expectedMessage);
});
