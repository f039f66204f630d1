import { generateJournal } from '../../dev/demo/generateJournal';
import { buildDailyCheckIns } from '../fixtures/dailyCheckIns';
import { test as base } from '../support/fixtures';

const TODAY = '2026-03-10';

const test = base.extend({
  openJournal: ({ createAccount, openApp }, use) =>
    use(async journal =>
      openApp({ account: await createAccount({ journal }), time: `${TODAY}T15:00:00Z` }),
    ),
});

test.use({ timezoneId: 'UTC' });

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

test('area detail with history', async ({ page, openJournal, captureState }) => {
  await openJournal(generateJournal({ seed: 1, dayCount: 120, lastDate: TODAY }));
  await pressButton(page, /^Mood.*Strong history/);
  await page.getByRole('heading', { name: 'Related reading' }).waitFor();
  await captureState('area-mood');
  await page.getByRole('radio', { name: '90 days' }).click();
  await captureState('area-mood-90-days');

  await pressButton(page, 'Back');
  await pressButton(page, /^Sleep/);
  await page.getByRole('radio', { name: '7 days' }).click();
  await captureState('area-sleep-7-days', { includesFullHeight: true });

  await pressButton(page, 'Back');
  await pressButton(page, /^Positive moments/);
  await captureState('area-positive-moments', { includesFullHeight: true });
});

test('a new account', async ({ page, openJournal, captureState }) => {
  await openJournal({});
  await pressButton(page, /^Calm/);
  await page.getByText('No answers in these 28 days').waitFor();
  await captureState('area-empty');
});

test('too few days for insights', async ({ page, openJournal, captureState }) => {
  await openJournal({ checkIns: buildDailyCheckIns(TODAY, Array(10).fill({})) });
  await pressButton(page, /^Focus.*Moderate history/);
  await captureState('area-constant');
  await pressButton(page, 'Back');
  await pressButton(page, /^Insights/);
  await page.getByText('9 of 14 back-to-back days so far').waitFor();
  await captureState('insights-progress');
});

test('enough days without a pattern', async ({ page, openJournal, captureState }) => {
  await openJournal({ checkIns: buildDailyCheckIns(TODAY, Array(20).fill({})) });
  await pressButton(page, /^Insights No pattern/);
  await captureState('insights-no-pattern');
});

test('insights and Your week', async ({ page, openJournal, captureState }) => {
  await openJournal(generateJournal({ seed: 1, dayCount: 90, lastDate: TODAY }));
  await pressButton(page, /^Insights.*to look at/);
  await captureState('insights', { includesFullHeight: true });
  await pressButton(page, 'Back');
  await pressButton(page, /^Your week/);
  await captureState('your-week', { includesFullHeight: true });
});

test('reminders', async ({ page, openJournal, captureState }) => {
  const setPermission = status =>
    page.evaluate(value => {
      window.previewControls.pushService.permission.status = value;
    }, status);
  await openJournal({});
  await page.getByRole('tab', { name: 'Me' }).click();
  await pressButton(page, /^Reminders/);
  await captureState('reminders-off');

  await setPermission('denied');
  await page.getByRole('switch', { name: 'Remind me to check in' }).click();
  await page.getByRole('button', { name: 'Open settings' }).waitFor();
  await captureState('reminders-denied');

  await setPermission('granted');
  await page.getByRole('switch', { name: 'Remind me to check in' }).click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await captureState('reminders-on');
});
