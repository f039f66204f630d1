import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderComponent } from '../../../test/fakes/renderComponent';
import { SupportActionButton } from './SupportActionButton';

async function pressTextButton() {
  await renderComponent(
    <SupportActionButton
      variant="tonal"
      providerName="Helpline"
      action={{ actionType: 'text', actionValue: '0123', textKeyword: 'HELLO' }}
    />,
  );
  await userEvent.press(
    await screen.findByRole('button', { name: 'Text HELLO to 0123, Helpline' }),
  );
}

test('a text action opens a message with the keyword', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);

  await pressTextButton();

  expect(Linking.openURL).toHaveBeenLastCalledWith('sms:0123&body=HELLO');
});

test('a device that cannot open the action shows how to reach the service', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler for sms:'));

  await pressTextButton();

  expect(await screen.findByText(/Text HELLO to 0123 from another phone/)).toBeOnTheScreen();
});
