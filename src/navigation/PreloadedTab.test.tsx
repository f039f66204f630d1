import { useIsFocused } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';

import { ContentHiddenContext } from '../contexts/AppLockContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { PreloadedTab } from './PreloadedTab';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.useFakeTimers();

const DELAY_MS = 1000;

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

function Content() {
  useAnnouncement('Loading failed');
  return <Text>Content</Text>;
}

function createTab(isFocused) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  return (
    <PreloadedTab delayMs={DELAY_MS}>
      <Content />
    </PreloadedTab>
  );
}

test('an inactive tab is not mounted before its delay', () => {
  render(createTab(false));

  act(() => jest.advanceTimersByTime(DELAY_MS - 1));

  expect(screen.queryByText('Content')).toBeNull();
});

test('an inactive tab is mounted after its delay', () => {
  render(createTab(false));

  act(() => jest.advanceTimersByTime(DELAY_MS));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('a tab that was focused before its delay stays mounted', () => {
  render(createTab(true));

  screen.rerender(createTab(false));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('a tab that was mounted in the background announces nothing until it is focused', () => {
  render(createTab(false));
  act(() => jest.advanceTimersByTime(DELAY_MS));
  expect(announce).not.toHaveBeenCalled();

  screen.rerender(createTab(true));

  expect(announce.mock.calls).toEqual([['Loading failed']]);
});

test('a focused tab announces nothing beneath the app lock', () => {
  render(<ContentHiddenContext value>{createTab(true)}</ContentHiddenContext>);

  expect(announce).not.toHaveBeenCalled();
});

test('unlocking the app does not repeat an announcement', () => {
  const tab = createTab(true);
  render(<ContentHiddenContext value={false}>{tab}</ContentHiddenContext>);

  screen.rerender(<ContentHiddenContext value>{tab}</ContentHiddenContext>);
  screen.rerender(<ContentHiddenContext value={false}>{tab}</ContentHiddenContext>);

  expect(announce).toHaveBeenCalledTimes(1);
});
