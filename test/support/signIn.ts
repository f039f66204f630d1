import type { Page } from '@playwright/test';

import type { Credentials } from '../../dev/demo/apiAccount';
import { getButton, getField } from './locators';
import { openTab } from './navigation';

/** Starts on the Sign in screen. */
export async function submitSignIn(page: Page, { email, password }: Credentials): Promise<void> {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Starts on the Welcome screen. */
export async function signInFromWelcome(page: Page, credentials: Credentials): Promise<void> {
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, credentials);
}

/** Starts on any tab. */
export async function tapSignOut(page: Page): Promise<void> {
  await openTab(page, 'Me');
  await getButton(page, 'Sign out').click();
}
