import { NavigationContext } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeAdSlot } from '../../../test/fakes/adSlot';
import { renderComponent } from '../../../test/fakes/renderComponent';
import { AdSlotBanner } from './AdBanner';

const creative = { headline: 'Short reads', destination: 'reading' } as const;

async function renderBanner(adSlot, { isFocused = true } = {}) {
  const navigation = {
    navigate: jest.fn(),
    isFocused: () => isFocused,
    addListener: () => () => {},
  };
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await renderComponent(
    <QueryClientProvider client={queryClient}>
      <NavigationContext value={navigation as never}>
        <AdSlotBanner adSlot={adSlot} />
      </NavigationContext>
    </QueryClientProvider>,
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return navigation;
}

test('a creative is labelled as an ad and opens its destination', async () => {
  const navigation = await renderBanner(createFakeAdSlot(creative));

  await userEvent.press(await screen.findByRole('button', { name: 'Ad: Short reads' }));

  expect(navigation.navigate).toHaveBeenCalledWith('Tabs', { screen: 'Reading' });
});

test.each([
  ['has no creative', null],
  ['fails', new Error('Unreachable')],
])('the banner collapses when the slot %s', async (_, result) => {
  const adSlot = createFakeAdSlot(result);

  await renderBanner(adSlot);

  expect(adSlot.requestCount).toBe(1);
  expect(screen.toJSON()).toBeNull();
});

test('an unfocused screen neither requests nor renders a creative', async () => {
  const adSlot = createFakeAdSlot(creative);

  await renderBanner(adSlot, { isFocused: false });

  expect(adSlot.requestCount).toBe(0);
  expect(screen.toJSON()).toBeNull();
});
