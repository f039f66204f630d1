import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useLiveAnnouncement } from './useAnnouncement';

test.each([
  ['ios', ['7 h 30 min']],
  ['android', []],
] as const)('a change of message on %s announces %j', (platformName, expectedMessages) => {
  jest.replaceProperty(Platform, 'OS', platformName);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  const { rerender } = renderHook(useLiveAnnouncement, { initialProps: '7 h' });

  rerender('7 h 30 min');

  expect(announce.mock.calls.map(([message]) => message)).toEqual(expectedMessages);
});
