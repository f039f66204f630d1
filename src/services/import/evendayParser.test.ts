import { convertImportText, readImportFixture } from '../../../test/fixtures/importFiles';

// The sample is an export in format version 1. Every later release must open it unchanged.
const SAMPLE_TEXT = readImportFixture('evenday-v1.json');

test('opens a version 1 export whole', async () => {
  const sample = JSON.parse(SAMPLE_TEXT);
  const { records, preview } = await convertImportText(SAMPLE_TEXT);
  const { id, combinedScore, createdAt, updatedAt, ...fullCheckIn } = sample.checkIns[2];

  expect(preview).toMatchObject({ format: 'evenday', dayCount: 3, noteCount: 1, habitCount: 1 });
  expect(records).toMatchObject({
    checkIns: [{ kind: 'imported', mood: 2, calm: null }, { kind: 'quick' }, fullCheckIn],
    notes: [{ id: sample.notes[0].id, title: 'Evening', body: 'Café 今天 🙂\nSecond line' }],
    habits: [{ name: 'Evening walk', type: 'build', archivedAt: '2025-06-03T20:00:00.000Z' }],
    habitLogs: [{ habitId: sample.habits[0].id, localDate: '2025-06-02', done: true }],
  });
});

test.each([
  ['a newer format', '"formatVersion": 1', '"formatVersion": 2', /newer version of Evenday/],
  ['a level off the scale', '"mood": 2', '"mood": 6', /Check-in 1 has a “mood” .* “6”/],
  ['a quick check-in without an answer', '"calm": 4', '"calm": null', /Check-in 2 has no “calm”/],
  ['an impossible date', '"2025-06-01"', '"2025-06-31"', /Check-in 1 .* “2025-06-31”/],
  ['two check-ins on a date', '"2025-06-01"', '"2025-06-02"', /Check-in 2 repeats/],
  ['a tick without its habit', '0000000000b1', '0000000000b2', /Habit tick 1 belongs to a habit/],
  ['a missing collection', '"notes"', '"other"', /has no “notes”/],
])('refuses %s', async (_description, original, replacement, expectedMessage) => {
  await expect(convertImportText(SAMPLE_TEXT.replace(original, replacement))).rejects.toThrow(
    expectedMessage,
  );
});
