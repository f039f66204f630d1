import { NavigationContext } from '@react-navigation/native';
import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '../../test/fakes/renderComponent';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { Text } from './Text';

async function renderFailingScreen() {
  const navigation = { canGoBack: () => false, navigate: jest.fn() };
  const getContent = jest.fn((): string => {
    throw new Error('Render failed');
  });
  const Content = () => <Text>{getContent()}</Text>;
  await renderComponent(
    <NavigationContext value={navigation as never}>
      <ScreenErrorBoundary>
        <Content />
      </ScreenErrorBoundary>
    </NavigationContext>,
  );
  return { navigation, getContent };
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.mocked(console.error).mockRestore());

test('Support opens from a screen that failed to render', async () => {
  const { navigation } = await renderFailingScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Support' }));

  expect(navigation.navigate).toHaveBeenCalledWith('Support');
});

test('Try again renders the screen again', async () => {
  const { getContent } = await renderFailingScreen();
  getContent.mockImplementation(() => 'Recovered');

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
