import { addDays } from '../../src/domain/localDate';
import { buildDailyCheckIns } from '../fixtures/dailyCheckIns';
import { expect, test } from '../support/fixtures';

/** Seven long nights followed by mood 4, then short nights followed by mood 3. */
function buildSleepJournal(lastDate, pairCount) {
  const entries = Array.from({ length: pairCount + 1 }, (_, index) => ({
    sleepHours: index < 7 ? 8 : 6,
    mood: index <= 7 ? 4 : 3,
  }));
  return { checkIns: buildDailyCheckIns(lastDate, entries) };
}

test('acceptance check 6: 14 paired days give one insight worded "tended to" with the no-cause line', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount({ journal: buildSleepJournal(today, 14) }) });
  await page.getByRole('button', { name: /Insights 1 next-day pattern to look at/ }).click();

  await expect(page.getByRole('heading', { name: /tended to/ })).toHaveText([
    'The day after you reported 7+ hours of sleep, your mood tended to be higher.',
  ]);
  await expect(page.getByText('this does not show a cause')).toBeVisible();
  await expect(page.getByLabel('After 7+ hours: average 4.0 of 5 over 7 days')).toBeVisible();
  await expect(page.getByLabel('After less: average 3.0 of 5 over 7 days')).toBeVisible();
});

test('13 paired days show progress, and the 14th brings the insight', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ journal: buildSleepJournal(addDays(today, -1), 13) });
  await openApp({ account });
  await page.getByRole('button', { name: /^Insights/ }).click();
  await expect(
    page.getByText('Keep checking in; insights appear after 14 days with enough variety.'),
  ).toBeVisible();
  await expect(page.getByText('13 of 14 back-to-back days so far')).toBeVisible();

  await account.seedJournal({ checkIns: buildDailyCheckIns(today, [{ mood: 3 }]) });

  await expect(page.getByRole('heading', { name: /tended to/ })).toHaveCount(1);
});

test('early patterns beyond three are behind "Show more"', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const buildAnswers = level => ({
    mood: level,
    calm: level,
    focus: level,
    connection: level,
    energyBalance: level,
  });
  const entries = [5, 5, 5, 5, 1, 1, 3].flatMap(level => [
    { sleepHours: 8 },
    buildAnswers(level),
    null,
    { sleepHours: 6 },
    buildAnswers(6 - level),
    null,
  ]);
  await openApp({
    account: await createAccount({ journal: { checkIns: buildDailyCheckIns(today, entries) } }),
  });
  await page.getByRole('button', { name: /^Insights/ }).click();
  await expect(page.getByText('Early patterns are often chance')).toHaveCount(3);

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(page.getByText('Early patterns are often chance')).toHaveCount(5);
});

test('the server’s cached copy follows the result on the phone', async ({
  today,
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ journal: buildSleepJournal(addDays(today, -1), 14) });
  const fetchInsights = async () => (await account.request('GET', '/insights')).insights;
  await openApp({ account });
  await expect
    .poll(fetchInsights)
    .toMatchObject([{ area: 'mood', predictor: 'sleepHours', pairCount: 14, meanDifference: 1 }]);

  await account.seedJournal({ checkIns: buildDailyCheckIns(today, [{ mood: 3 }]) });

  await expect.poll(fetchInsights).toMatchObject([{ pairCount: 15 }]);
});
