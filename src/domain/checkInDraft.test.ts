import { buildCheckInRecords, createCheckInDraft, getPageError } from './checkInDraft';

const DATE = '2026-03-10';
const ANSWERS = {
  mood: 4,
  sleepHours: 7,
  sleepQuality: 3,
  energyBalance: 3,
  calm: 3,
  focus: 3,
  connection: 3,
  positiveMoment: true,
};

function buildDraft(changes = {}) {
  return { ...createCheckInDraft(null, DATE), ...ANSWERS, ...changes };
}

test('a quick draft keeps the reflection of a full check-in on the same date', () => {
  const reflection = { kind: 'full', stressors: ['Work'], note: 'Kept' };
  const { checkIns } = buildCheckInRecords(buildDraft(), DATE, { ...reflection, mood: 1 });
  expect(checkIns).toMatchObject([{ ...reflection, mood: 4 }]);
});

test('an imported check-in stays imported while an answer is missing', () => {
  const { checkIns } = buildCheckInRecords(buildDraft({ calm: null }), DATE);
  expect(checkIns).toMatchObject([{ kind: 'imported', calm: null }]);
});

test('a typed stressor is saved once', () => {
  const draft = buildDraft({ kind: 'full', stressors: ['Work'], typedStressor: ' Work ' });
  expect(buildCheckInRecords(draft, DATE).checkIns[0].stressors).toEqual(['Work']);
});

test('a recording becomes a note on the same date', () => {
  const recording = { audioKey: 'key', audioSeconds: 12 };
  const { notes } = buildCheckInRecords(buildDraft({ kind: 'full', recording }), DATE);
  expect(notes).toMatchObject([{ localDate: DATE, body: 'Voice note', ...recording }]);
});

test('a 21st stressor is refused with the limit', () => {
  const stressors = Array.from({ length: 20 }, (_, index) => `Stressor ${index}`);
  const draft = buildDraft({ stressors, typedStressor: 'One more' });
  expect(getPageError(draft, 'stressors')).toContain('20');
});

describe('a draft that replaces a saved check-in', () => {
  const savedCheckIn = {
    localDate: DATE,
    updatedAt: '2026-03-10T09:00:00.000Z',
    kind: 'full',
    stressors: [],
    note: 'Morning words',
    positiveText: 'Sunshine',
  };

  test('keeps, as a note, the text that was saved after it was opened', () => {
    const draft = buildDraft({ kind: 'full', note: 'Evening words' });
    const { notes } = buildCheckInRecords(draft, DATE, savedCheckIn);
    expect(notes).toMatchObject([{ localDate: DATE, body: 'Morning words\n\nSunshine' }]);
  });

  test('makes no note of the text that the user saw and removed', () => {
    const draft = buildDraft({ kind: 'full', openedVersion: savedCheckIn.updatedAt });
    expect(buildCheckInRecords(draft, DATE, savedCheckIn).notes).toEqual([]);
  });
});
