import { convertImportText, readImportFixture } from '../../../test/fixtures/importFiles';

// The sample is the server's output in format version 1. Every later release must open it unchanged.
const SAMPLE_TEXT = readImportFixture('evenday-v1.json');
const SAMPLE = JSON.parse(SAMPLE_TEXT);

function omitKeys(...keys: string[]) {
  return (record: object) =>
    Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));
}

test('opens a version 1 export whole', async () => {
  const { records } = await convertImportText(SAMPLE_TEXT);

  expect(records).toEqual({
    checkIns: SAMPLE.checkIns.map(omitKeys('id', 'combinedScore', 'updatedAt')),
    notes: SAMPLE.notes.map(omitKeys('updatedAt')),
    habits: SAMPLE.habits.map(omitKeys('archived', 'updatedAt')),
    habitLogs: SAMPLE.habitLogs.map(omitKeys('id', 'updatedAt')),
  });
});

test('previews the counts and dates of a version 1 export', async () => {
  expect((await convertImportText(SAMPLE_TEXT)).preview).toMatchObject({
    format: 'evenday',
    range: { from: '2025-06-01', to: '2025-06-03' },
    dayCount: 3,
    noteCount: 1,
    habitCount: 1,
    recordingCount: 1,
  });
});

test('keeps a record that a phone with a wrong clock dated in the future', async () => {
  const { moodsByDate } = await convertImportText(SAMPLE_TEXT.replace('2025-06-01', '2031-06-01'));

  expect(moodsByDate['2031-06-01']).toBe(2);
});

test.each([
  ['a newer format', '"formatVersion": 1', '"formatVersion": 2', /newer version of Evenday/],
  ['a level off the scale', '"mood":2', '"mood":6', /Check-in 1 has a “mood” .* “6”/],
  ['a quick check-in without an answer', '"calm":4', '"calm":null', /Check-in 2 has no “calm”/],
  ['an impossible date', '"2025-06-01"', '"2025-06-31"', /Check-in 1 .* “2025-06-31”/],
  ['two check-ins on a date', '"2025-06-01"', '"2025-06-02"', /Check-in 2 repeats/],
  [
    'a tick without its habit',
    SAMPLE.habits[0].id,
    SAMPLE.notes[0].id,
    /Habit tick 1 belongs to a habit/,
  ],
  ['a missing collection', '"notes"', '"other"', /has no “notes”/],
])('refuses %s', async (_description, original, replacement, expectedMessage) => {
  await expect(convertImportText(SAMPLE_TEXT.replace(original, replacement))).rejects.toThrow(
    expectedMessage,
  );
});
