import 'react-native-gesture-handler/jestSetup';

import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { renderComponent } from '../../test/fakes/renderComponent';
import { ActionMenu } from './ActionMenu';

async function selectAction() {
  const onPress = jest.fn();
  await renderComponent(
    <ActionMenu
      title="Walk"
      accessibilityLabel="More"
      actions={[{ label: 'Delete', icon: 'delete-outline', onPress }]}
    />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'More' }));
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));
  return onPress;
}

function finishDismissal() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
}

beforeEach(() => jest.useFakeTimers());

test('on iOS an action runs only after the sheet has been dismissed', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onPress = await selectAction();
  expect(onPress).not.toHaveBeenCalled();

  finishDismissal();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('on iOS closing the sheet later does not repeat the action', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onPress = await selectAction();
  finishDismissal();

  await userEvent.press(screen.getByRole('button', { name: 'More' }));
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  finishDismissal();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('on Android, which reports no dismissal, an action runs at once', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const onPress = await selectAction();

  expect(onPress).toHaveBeenCalledTimes(1);
});
