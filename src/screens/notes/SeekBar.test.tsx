import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/fakes/renderComponent';
import { SeekBar } from './SeekBar';

test.each([
  ['increment', 10, 15],
  ['increment', 18, 20],
  ['decrement', 3, 0],
])('the %s action seeks from %d to %d', async (actionName, positionSeconds, expectedSeconds) => {
  const onSeek = jest.fn();
  await renderComponent(
    <SeekBar
      positionSeconds={positionSeconds}
      durationSeconds={20}
      isDisabled={false}
      onSeek={onSeek}
    />,
  );

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(onSeek).toHaveBeenCalledWith(expectedSeconds);
});
