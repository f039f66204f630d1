import { buildDailyCheckIns } from '../fixtures/dailyCheckIns';
import { expect, test } from '../support/fixtures';
import { buildHabit } from '../support/records';

const TUESDAY_AFTERNOON = '2026-03-10T15:00:00Z';
const LAST_FRIDAY = '2026-03-06';

test.use({ timezoneId: 'UTC' });

test('Your week appears once last week has three check-ins', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount({
    journal: { checkIns: buildDailyCheckIns(LAST_FRIDAY, [{}, {}, null]) },
  });
  await openApp({ account, time: TUESDAY_AFTERNOON });
  await page.getByRole('button', { name: /^Insights Patterns can appear/ }).waitFor();
  await expect(page.getByRole('button', { name: /^Your week/ })).toHaveCount(0);

  await account.seedJournal({ checkIns: buildDailyCheckIns(LAST_FRIDAY, [{}]) });

  await expect(page.getByRole('button', { name: /^Your week/ })).toBeVisible();
});

test('Your week shows averages, good moments and habit counts', async ({
  page,
  createAccount,
  openApp,
}) => {
  const habit = buildHabit();
  const journal = {
    checkIns: buildDailyCheckIns(LAST_FRIDAY, [
      { mood: 2 },
      { mood: 4 },
      { mood: 5, positiveMoment: true, positiveText: 'Sun on the balcony' },
    ]),
    habits: [habit],
    habitLogs: ['2026-03-05', LAST_FRIDAY, '2026-03-09'].map(localDate => ({
      habitId: habit.id,
      localDate,
      done: true,
    })),
  };
  await openApp({ account: await createAccount({ journal }), time: TUESDAY_AFTERNOON });

  await page.getByRole('button', { name: /^Your week/ }).click();

  await expect(
    page.getByRole('button', { name: 'Mood, 3.7 of 5, Building your range' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Sun on the balcony/ })).toBeVisible();
  await expect(page.getByText(/^Evening walk\s*2 days$/)).toBeVisible();
});

test('the reflection prompt opens a note with the prompt as its title', async ({
  page,
  createAccount,
  openApp,
}) => {
  const journal = { checkIns: buildDailyCheckIns(LAST_FRIDAY, [{}, {}, {}]) };
  await openApp({ account: await createAccount({ journal }), time: TUESDAY_AFTERNOON });
  await page.getByRole('button', { name: /^Your week/ }).click();
  const prompt = await page.getByText(/^(What|When|Who) .*\?$/).textContent();

  await page.getByRole('button', { name: 'Write about it' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(prompt);
});
