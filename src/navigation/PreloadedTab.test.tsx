import { useIsFocused } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { PreloadedTab } from './PreloadedTab';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.useFakeTimers();

const DELAY_MS = 1000;

function createTab(isFocused) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  return (
    <PreloadedTab delayMs={DELAY_MS}>
      <Text>Content</Text>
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
