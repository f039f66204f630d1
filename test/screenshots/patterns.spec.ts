import { generateJournal } from '../../dev/demo/generateJournal';
import { buildDailyCheckIns } from '../fixtures/dailyCheckIns';
import { resumeApp } from '../support/device';
import { test as base } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { openRoute } from '../support/openRoute';
import { buildHabit } from '../support/records';
import { READ_STATES, restartWithReadFault, setReadFault } from '../support/storageFaults';

const TODAY = '2026-03-10';
const LATER_DATE = '2026-03-31';

const test = base.extend({
  openJournal: ({ createAccount, openApp }, use) =>
    use(async journal =>
      openApp({ account: await createAccount({ journal }), time: `${TODAY}T15:00:00Z` }),
    ),
});

test.use({ timezoneId: 'UTC' });

test('area detail with history', async ({ page, openJournal, captureState }) => {
  await openJournal(generateJournal({ seed: 1, dayCount: 120, lastDate: TODAY }));
  await getButton(page, /^Mood.*Strong history/).click();
  await page.getByRole('heading', { name: 'Related reading' }).waitFor();
  await captureState('area-mood');
  await page.getByRole('radio', { name: '90 days' }).click();
  await captureState('area-mood-90-days');

  await getButton(page, 'Back').click();
  await getButton(page, /^Sleep/).click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await captureState('area-sleep-7-days', { includesFullHeight: true });

  await getButton(page, 'Back').click();
  await getButton(page, /^Positive moments/).click();
  await captureState('area-positive-moments', { includesFullHeight: true });
});

test('a new account', async ({ page, openJournal, captureState }) => {
  await openJournal({});
  await getButton(page, /^Calm/).click();
  await page.getByText('No answers in these 28 days').waitFor();
  await captureState('area-empty');
});

test('too few days for insights', async ({ page, openJournal, captureState }) => {
  await openJournal({ checkIns: buildDailyCheckIns(TODAY, Array(10).fill({})) });
  await getButton(page, /^Focus.*Moderate history/).click();
  await captureState('area-constant');
  await getButton(page, 'Back').click();
  await getButton(page, /^Insights/).click();
  await page.getByText('9 of 14 back-to-back days so far').waitFor();
  await captureState('insights-progress');
});

test('enough days without a pattern', async ({ page, openJournal, captureState }) => {
  await openJournal({ checkIns: buildDailyCheckIns(TODAY, Array(20).fill({})) });
  await getButton(page, /^Insights No pattern/).click();
  await captureState('insights-no-pattern');
});

test('insights and Your week', async ({ page, openJournal, captureState }) => {
  await openJournal(generateJournal({ seed: 1, dayCount: 90, lastDate: TODAY }));
  await getButton(page, /^Insights.*to look at/).click();
  await captureState('insights', { includesFullHeight: true });
  await getButton(page, 'Back').click();
  await getButton(page, /^Your week/).click();
  await captureState('your-week', { includesFullHeight: true });
});

test('long names and long moments', async ({ page, openJournal, captureState }) => {
  const habit = buildHabit({
    name: 'Scrolling through the news in bed after the lights go out',
    type: 'reduce',
  });
  const positiveText = 'We took the long way home along the canal and talked it all over. '.repeat(
    4,
  );
  const checkIns = buildDailyCheckIns(
    TODAY,
    Array.from({ length: 21 }, (_, index) => ({
      connection: index % 2 === 0 ? 4 : 2,
      ...(index === 15 && { positiveMoment: true, positiveText }),
    })),
  );
  const habitLogs = checkIns
    .filter((_, index) => index % 2 === 0)
    .map(({ localDate }) => ({ habitId: habit.id, localDate, done: true }));
  await openJournal({ checkIns, habits: [habit], habitLogs });

  await getButton(page, /^Insights.*to look at/).click();
  await captureState('insights-long');
  await getButton(page, 'Back').click();
  await getButton(page, /^Your week/).click();
  await captureState('your-week-long', {
    prepareVariant: () => page.getByText(habit.name).last().scrollIntoViewIfNeeded(),
  });
});

test('a first week with gaps', async ({ page, openJournal, captureState }) => {
  await openJournal({ checkIns: buildDailyCheckIns('2026-03-05', [{ mood: 2 }, {}, { mood: 4 }]) });
  await getButton(page, /^Your week/).click();
  await captureState('your-week-with-gaps');
  await getButton(page, /^Mood, /).click();
  await captureState('area-building-range');
});

test('a week without check-ins', async ({ page, openJournal, captureState }) => {
  await openJournal({ checkIns: buildDailyCheckIns(TODAY, Array(20).fill({})) });
  await getButton(page, /^Your week/).click();
  await page.clock.setSystemTime(`${LATER_DATE}T15:00:00Z`);
  await resumeApp(page);
  await getHeading(page, 'Your week is on its way').waitFor();
  await captureState('your-week-empty');
});

for (const { stateName, kind, getIndicator } of READ_STATES) {
  test(`${kind} reads`, async ({ page, openJournal, captureState }) => {
    const checkIns = buildDailyCheckIns(TODAY, Array(50).fill({}));
    await openJournal({ checkIns, habits: [buildHabit()] });
    await page.getByRole('button', { name: /^Insights No pattern/ }).waitFor();

    await restartWithReadFault(page, { kind, collection: 'habits' });
    await getButton(page, /^Insights/).click();
    await getIndicator(page).waitFor();
    await captureState(`insights-${stateName}`);

    await getButton(page, 'Back').click();
    // Today has loaded its own months by now; Area detail also needs earlier ones.
    await setReadFault(page, { kind, collection: 'checkIns' });
    await getButton(page, /^Mood.*history/).click();
    await getIndicator(page).waitFor();
    await captureState(`area-${stateName}`);

    await getButton(page, 'Back').click();
    await setReadFault(page, { kind, collection: 'habits' });
    await openRoute(page, 'YourWeek', undefined);
    await getIndicator(page).waitFor();
    await captureState(`your-week-${stateName}`);
  });
}
