import { AREAS } from '../../src/domain/areas';
import { addDays, getTrailingRange, listDates } from '../../src/domain/localDate';
import {
  completeQuickCheckIn,
  getAnswer,
  getAreaCard,
  listAnswerControls,
} from '../support/checkInFlow';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { buildCheckIn } from '../support/records';

test('acceptance check 1: a new account sees both check-in buttons, ranges being built and no insights', async ({
  page,
  openApp,
}) => {
  await openApp();
  await getButton(page, 'Create account').click();
  await page.getByLabel('Name', { exact: true }).fill('Newcomer');
  await page.getByLabel('E-mail').fill(`newcomer-${Date.now()}@example.com`);
  await page.getByLabel('Password').fill('a long enough password');
  await getButton(page, 'Create account').click();
  await getButton(page, 'I understand').click();

  await expect(getButton(page, 'Quick check-in')).toBeVisible();
  await expect(getButton(page, 'Full reflection')).toBeVisible();
  for (const { name } of Object.values(AREAS)) {
    await expect(getAreaCard(page, name)).toContainText('Building your range');
  }
  await expect(page.getByText('tended to')).toHaveCount(0);
});

test('acceptance check 2: a quick check-in has 8 questions, and Today shows its values and a non-clinical score', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await getButton(page, 'Quick check-in').click();
  for (const [index, control] of [getAnswer(page, 'Good'), ...listAnswerControls(page)].entries()) {
    await expect(page.getByText(`${index + 1} of 8`)).toBeVisible();
    await control.click();
  }
  await getButton(page, 'Save').click();

  await expect(page.getByText('Check-in saved')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Combined score 63 of 100' })).toBeVisible();
  await expect(page.getByText('Not a clinical measure')).toBeVisible();
  const expectedAnswers = {
    Sleep: /7\sh.*Slept well/,
    Mood: 'Good',
    'Energy balance': 'Running low',
    Calm: /Calm.*Calm/,
    Focus: 'Okay',
    Connection: 'Close',
    'Positive moments': 'Yes',
  };
  for (const [areaName, answer] of Object.entries(expectedAnswers)) {
    await expect(getAreaCard(page, areaName)).toContainText(answer);
  }
});

test('acceptance check 4: the seventh check-in shows the usual range and moderate history', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const earlierDates = listDates(getTrailingRange(addDays(today, -1), 6));
  const checkIns = earlierDates.map(date => buildCheckIn(date));
  await openApp({ account: await createAccount({ journal: { checkIns } }) });
  await expect(getAreaCard(page, 'Mood')).toContainText(/Building your range.*Low history/);

  await completeQuickCheckIn(page, 'Good');

  await expect(getAreaCard(page, 'Mood')).toContainText(/Higher than your usual.*Moderate history/);
});

test('acceptance check 5: Support opens over a check-in and returns to the same question with its answers', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await getButton(page, 'Low').click();
  await getButton(page, 'Next').click();
  await getButton(page, "I'd like support options").click();
  await expect(page.getByRole('dialog', { name: 'Support' })).toBeVisible();

  await getButton(page, 'Close').click();

  await expect(getHeading(page, 'How well did you sleep?')).toBeVisible();
  await getButton(page, 'Previous question').click();
  await getButton(page, 'Previous question').click();
  await expect(getAnswer(page, 'Low')).toBeChecked();
});

test('a quick check-in takes 9 taps from Today', async ({ page, createAccount, openApp }) => {
  await openApp({ account: await createAccount() });
  const controls = [getButton(page, 'Good'), ...listAnswerControls(page), getButton(page, 'Save')];

  for (const control of controls) await control.click();

  expect(controls).toHaveLength(9);
  await expect(getButton(page, "Edit today's check-in")).toBeVisible();
});
