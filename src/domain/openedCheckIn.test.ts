import { buildDailyCheckIns } from '../../test/fixtures/dailyCheckIns';
import { createCheckInDraft } from './checkInDraft';
import type { CheckInDraft } from './checkInDraft';
import { openCheckIn } from './openedCheckIn';

const YESTERDAY = '2026-03-10';
const today = '2026-03-11';

const savedCheckIn = {
  ...buildDailyCheckIns(today, [{ positiveMoment: true, positiveText: 'Sunshine' }])[0]!,
  createdAt: '2026-03-11T09:00:00.000Z',
  updatedAt: '2026-03-11T09:00:00.000Z',
};

function buildDraft(overrides: Partial<CheckInDraft> = {}): CheckInDraft {
  return { ...createCheckInDraft(null, YESTERDAY), mood: 2, page: 'calm', ...overrides };
}

test('a new check-in has no date until it is saved', () => {
  const { initialDraft } = openCheckIn({ kind: 'quick' }, { today, drafts: [] });

  expect(initialDraft).toMatchObject({ localDate: null, startedDate: today, page: 'mood' });
});

test('a second check-in edits the first, and so keeps its date past midnight', () => {
  const { initialDraft } = openCheckIn({ kind: 'quick' }, { today, drafts: [], savedCheckIn });

  expect(initialDraft).toMatchObject({ localDate: today, positiveText: 'Sunshine' });
});

test('a check-in that may be for an earlier day does not copy the text of today', () => {
  const request = { kind: 'quick', earlierDate: YESTERDAY } as const;

  const { initialDraft } = openCheckIn(request, { today, drafts: [], savedCheckIn });

  expect(initialDraft).toMatchObject({ startedDate: YESTERDAY, positiveText: '' });
});

test('continuing a draft returns to its page and kind', () => {
  const draft = buildDraft({ kind: 'full' });

  expect(openCheckIn({}, { today, drafts: [draft] }).initialDraft).toEqual(draft);
});

test('starting a check-in shows the answers of an earlier day’s draft from the first page', () => {
  const { initialDraft } = openCheckIn({ kind: 'quick' }, { today, drafts: [buildDraft()] });

  expect(initialDraft).toMatchObject({ page: 'mood', mood: 2 });
});

test('filling in a day continues the draft that was started on it', () => {
  const request = { kind: 'quick', localDate: YESTERDAY } as const;

  expect(openCheckIn(request, { today, drafts: [buildDraft()] })).toMatchObject({
    initialDraft: { page: 'calm', mood: 2 },
    isStartedDateChosen: true,
  });
});

test('starting a check-in continues a draft that is dated today', () => {
  const draft = buildDraft({ localDate: today });

  expect(openCheckIn({ kind: 'quick' }, { today, drafts: [draft] }).initialDraft).toEqual(draft);
});

test('a quick start keeps a draft with a note full', () => {
  const drafts = [buildDraft({ kind: 'full', note: 'Kept' })];

  expect(openCheckIn({ kind: 'quick' }, { today, drafts }).initialDraft.kind).toBe('full');
});

test('upgrading a complete check-in opens on its first reflection page', () => {
  const request = { kind: 'full', localDate: today } as const;

  const { initialDraft } = openCheckIn(request, { today, drafts: [], savedCheckIn });

  expect(initialDraft.page).toBe('stressors');
});
