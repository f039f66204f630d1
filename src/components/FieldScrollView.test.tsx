import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import { FieldScrollView } from './FieldScrollView';

const VIEWPORT_HEIGHT = 300;

/** Returns the `scrollTo` calls that follow a layout, with the input at `top` in the content. */
function shrinkViewport({ top, height = 50, scrollOffset = 0 }) {
  TextInput.State.currentlyFocusedInput = () =>
    ({ measureLayout: (_, onSuccess) => onSuccess(0, top, 320, height) }) as never;
  render(<FieldScrollView testID="scroll" />);
  const { instance, props } = screen.UNSAFE_getByType(ScrollView);
  // The mock of ScrollView does not set this ref.
  props.innerViewRef.current = {};
  instance.scrollTo.mockClear();
  const element = screen.getByTestId('scroll');
  fireEvent.scroll(element, { nativeEvent: { contentOffset: { y: scrollOffset } } });
  fireEvent(element, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  return instance.scrollTo.mock.calls;
}

test('a covered input scrolls into view, with room for its error', () => {
  expect(shrinkViewport({ top: 500 })).toEqual([[{ y: 286 }]]);
});

test('an input that is already in view does not move', () => {
  expect(shrinkViewport({ top: 500, scrollOffset: 400 })).toEqual([]);
});

test('an input that is taller than the viewport keeps its top in view', () => {
  expect(shrinkViewport({ top: 120, height: 400 })).toEqual([[{ y: 120 }]]);
});

test("the caller's onLayout also receives the event", () => {
  const onLayout = jest.fn();
  const event = { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } };
  render(<FieldScrollView onLayout={onLayout} />);

  screen.UNSAFE_getByType(ScrollView).props.onLayout(event);

  expect(onLayout).toHaveBeenCalledWith(event);
});
