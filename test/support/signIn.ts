import type { Page } from '@playwright/test';

import type { Credentials } from '../../dev/demo/apiAccount';
import { getButton } from './checkInFlow';

/** Starts on the Sign in screen. */
export async function submitSignIn(page: Page, { email, password }: Credentials): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

/** Starts on the Welcome screen. */
export async function signInFromWelcome(page: Page, credentials: Credentials): Promise<void> {
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, credentials);
}

/** Starts on any tab. */
export async function tapSignOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Me' }).click();
  await getButton(page, 'Sign out').click();
}
