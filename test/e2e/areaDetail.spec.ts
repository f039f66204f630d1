import { AREA_IDS, AREAS } from '../../src/domain/areas';
import { buildDailyCheckIns } from '../fixtures/dailyCheckIns';
import { expect, test as base } from '../support/fixtures';

const test = base.extend({
  openArea: ({ page, createAccount, openApp }, use) =>
    use(async (areaName, entriesEndingToday) => {
      const checkIns = buildDailyCheckIns('2026-03-10', entriesEndingToday);
      await openApp({
        account: await createAccount({ journal: { checkIns } }),
        time: '2026-03-10T15:00:00Z',
      });
      await page.getByRole('button', { name: new RegExp(`^${areaName}`) }).click();
    }),
});

test.use({ timezoneId: 'UTC' });

test('8 h, a missed day and 6 h are unconnected and average 7.0 over 2 days', async ({
  page,
  openArea,
}) => {
  await openArea('Sleep', [{ sleepHours: 8 }, null, { sleepHours: 6 }]);

  await expect(page.getByLabel('Average: 7.0 hours')).toBeVisible();
  await expect(page.getByLabel('Days with a check-in: 2 of 28').first()).toBeVisible();
  const chart = page.getByRole('img', { name: /^Hours of sleep/ });
  await expect(chart.locator('path')).toHaveAttribute('d', '');
});

test('the period changes the average and keeps the usual range', async ({ page, openArea }) => {
  await openArea('Mood', [...Array(21).fill({ mood: 2 }), ...Array(7).fill({ mood: 4 })]);
  await expect(page.getByLabel('Average: 2.5 of 5')).toBeVisible();

  await page.getByRole('radio', { name: '7 days' }).click();

  await expect(page.getByLabel('Average: 4.0 of 5')).toBeVisible();
  await expect(page.getByText('Your usual range: Low')).toBeVisible();
});

test('touching the chart reads a day, which can be opened', async ({ page, openArea }) => {
  await openArea('Mood', [{ mood: 2 }, ...Array(27).fill({ mood: 4 })]);

  await page.getByRole('img', { name: /^Mood over/ }).click({ position: { x: 36, y: 80 } });
  await page.getByRole('button', { name: 'Wednesday, February 11: Low. Open day' }).click();

  await expect(page.getByRole('heading', { name: /^Feb 11, / })).toBeVisible();
});

test('the previous check-in button skips a missed day', async ({ page, openArea }) => {
  await openArea('Calm', [{ calm: 5 }, null, {}]);

  await page.getByRole('button', { name: 'Previous check-in' }).click();

  await expect(page.getByRole('button', { name: /Sunday, March 8: Very calm/ })).toBeVisible();
});

test('every area has a chart with a spoken summary, and related reading', async ({
  page,
  openArea,
}) => {
  await openArea('Mood', [{}]);
  for (const area of AREA_IDS) {
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: new RegExp(`^${AREAS[area].name}`) }).click();
    await expect(page.getByRole('img', { name: /1 day with a check-in/ })).toHaveCount(
      area === 'sleep' ? 2 : 1,
    );
    await expect(page.getByRole('heading', { name: 'Related reading' })).toBeVisible();
  }
});
