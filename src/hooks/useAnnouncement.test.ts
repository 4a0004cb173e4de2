import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ANNOUNCEMENT_DELAY_MS, useAnnouncement } from './useAnnouncement';

function getAnnouncements(messages, options?) {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const { rerender } = renderHook((message) => useAnnouncement(message, options), {
    initialProps: messages[0],
  });
  messages.slice(1).forEach((message) => rerender(message));
  jest.advanceTimersByTime(ANNOUNCEMENT_DELAY_MS);
  return announce.mock.calls.flat();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('announces the initial message', () => {
  expect(getAnnouncements(['Too short'])).toEqual(['Too short']);
});

it('skips the initial message with isChangeOnly', () => {
  expect(getAnnouncements(['813 species'], { isChangeOnly: true })).toEqual([]);
});

it('announces only the last of several quick changes', () => {
  const messages = ['813 species', '40 species', '3 species'];

  expect(getAnnouncements(messages, { isChangeOnly: true })).toEqual(['3 species']);
});

it('drops a message that is withdrawn before the delay ends', () => {
  expect(getAnnouncements(['Too short', undefined])).toEqual([]);
});
