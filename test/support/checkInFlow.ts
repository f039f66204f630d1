import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './locators';

export function getAnswer(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

/** Returns an area's card on Today. */
export function getAreaCard(page: Page, areaName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${areaName} .* history`) });
}

/** The controls that answer questions 2 to 8 in order. With mood "Good", the score is 63. */
export function listAnswerControls(page: Page): Locator[] {
  const answers = ['Slept well', 'Running low', 'Calm', 'Okay', 'Close', 'Yes'];
  return [getButton(page, 'Next'), ...answers.map(name => getAnswer(page, name))];
}

/** Answers all eight questions, starting on the first and ending on the last. */
export async function answerQuestions(page: Page, mood = 'Good'): Promise<void> {
  for (const control of [getAnswer(page, mood), ...listAnswerControls(page)]) await control.click();
}

export async function saveCheckIn(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Close check-in')).toBeHidden();
}

/** Starts on Today without a check-in. */
export async function completeQuickCheckIn(page: Page, mood?: string): Promise<void> {
  await getButton(page, 'Quick check-in').click();
  await answerQuestions(page, mood);
  await saveCheckIn(page);
}
