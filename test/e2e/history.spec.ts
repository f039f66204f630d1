import type { Page } from '@playwright/test';

import { addDays } from '../../src/domain/localDate';
import { getAnswer } from '../support/checkInFlow';
import { expect, test } from '../support/fixtures';
import { getCalendarDay, openHistory } from '../support/history';
import { getButton, getHeading } from '../support/locators';
import { openTab } from '../support/navigation';
import { getNoteInput } from '../support/noteEditor';
import { buildCheckIn, buildNote } from '../support/records';
import { waitForBackup } from '../support/syncState';

const TIME = '2026-03-10T15:00:00Z';

test.use({ timezoneId: 'UTC' });

async function getColumnNumber(page: Page, dayName: string) {
  const cell = getCalendarDay(page, dayName);
  const cellBox = (await cell.boundingBox())!;
  const rowBox = (await cell.locator('..').boundingBox())!;
  return Math.round((cellBox.x - rowBox.x) / cellBox.width) + 1;
}

test('1 March 2026 moves with the week start, and opens its own day', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount(), time: TIME });

  for (const [weekStart, expectedColumn] of [
    ['Monday', 7],
    ['Sunday', 1],
  ] as const) {
    await openTab(page, 'Me');
    await getButton(page, /^Appearance/).click();
    await getAnswer(page, weekStart).click();
    await getButton(page, 'Back').click();
    await openHistory(page);

    await expect.poll(() => getColumnNumber(page, 'March 1')).toBe(expectedColumn);
    await getCalendarDay(page, 'March 1').click();
    await expect(getHeading(page, 'Mar 1, 2026')).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

test('the calendar marks check-ins and notes, and disables the future', async ({
  page,
  createAccount,
  openApp,
}) => {
  const journal = {
    checkIns: [buildCheckIn('2026-03-09', { mood: 4, positiveMoment: true, positiveText: 'Tea' })],
    notes: [buildNote('2026-03-07')],
  };
  await openApp({ account: await createAccount({ journal }), time: TIME });
  await openHistory(page);

  await expect(getButton(page, 'Monday, March 9, mood Good')).toBeEnabled();
  await expect(getButton(page, 'Saturday, March 7, no check-in, 1 note')).toBeEnabled();
  await expect(getButton(page, 'Yesterday Tea')).toBeVisible();
  await expect(getButton(page, 'Wednesday, March 11')).toBeDisabled();
  await expect(getButton(page, 'Next month')).toBeDisabled();
});

test('a month decades before the first record is reached in a few taps', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount(), time: TIME });
  await openHistory(page);

  await getButton(page, 'March 2026, choose a month').click();
  await getButton(page, '2026, choose a year').click();
  await getButton(page, 'Previous years').click();
  await getAnswer(page, '1999').click();
  await getAnswer(page, 'Jul 1999').click();
  await getCalendarDay(page, 'July 4').click();

  await expect(getHeading(page, 'Jul 4, 1999')).toBeVisible();
});

test('the year view summarises the chosen area and opens a month', async ({
  page,
  createAccount,
  openApp,
}) => {
  const checkIns = [
    buildCheckIn('2025-06-01', { mood: 5, calm: 2 }),
    buildCheckIn('2025-06-02', { mood: 4, calm: 2 }),
  ];
  await openApp({ account: await createAccount({ journal: { checkIns } }), time: TIME });
  await openHistory(page, 'Year');
  await getButton(page, 'Previous year').click();
  await expect(getButton(page, 'June 2025, Good on 1 day, Great on 1 day')).toBeVisible();

  await getAnswer(page, 'Calm').click();
  await getButton(page, 'June 2025, Tense on 2 days').click();

  await expect(getButton(page, 'Sunday, June 1, mood Great')).toBeVisible();
});

test('the list of notes starts with the newest and scrolls back to the oldest', async ({
  page,
  createAccount,
  openApp,
}) => {
  const notes = Array.from({ length: 100 }, (_, index) =>
    buildNote(addDays('2026-03-10', -index * 3), { body: `Entry ${index}` }),
  );
  await openApp({ account: await createAccount({ journal: { notes } }), time: TIME });
  await waitForBackup(page);
  await openHistory(page, 'Notes');
  const noteCards = getButton(page, /Entry \d+$/);
  await expect(noteCards.first()).toHaveAccessibleName('Today Entry 0');

  await noteCards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    expect(await getButton(page, /Entry 99$/).count()).toBe(1);
  }).toPass({ intervals: [200] });

  expect(await noteCards.count()).toBeLessThan(notes.length);
  await noteCards.last().click();
  await expect(getNoteInput(page)).toHaveValue('Entry 99');
});
