import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { FakeProviders } from './FakeProviders';

/** Renders `element` inside `FakeProviders`, and waits until the preferences have loaded. */
export async function renderComponent(element: ReactElement): Promise<void> {
  render(element, { wrapper: FakeProviders });
  await act(async () => {});
}
