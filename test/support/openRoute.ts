import type { Page } from '@playwright/test';

import type { RootRoutes } from '../../src/screens/routes';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { navigation?: { navigate(name: string, params: unknown): void } } | null;
}

/**
 * Starts on any tab, and navigates without a control. It serves states that a user reaches only
 * through a race, such as a record that is deleted between the tap and the editor's read. The app
 * exposes no navigator, so this takes the `navigation` prop of the tab bar's React ancestors.
 */
export async function openRoute<Name extends keyof RootRoutes>(
  page: Page,
  name: Name,
  params: RootRoutes[Name],
): Promise<void> {
  await page.getByRole('tablist').evaluate(
    (element, route) => {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
      let fiber: Fiber = fiberEntry![1];
      while (!fiber.memoizedProps?.navigation) fiber = fiber.return!;
      fiber.memoizedProps.navigation.navigate(route.name, route.params);
    },
    { name: name as string, params: params as unknown },
  );
}
