import { buildNote } from '../../../test/support/records';
import { type DateRange, isInRange } from '../../domain/localDate';
import { readRecentNotes } from './recentNotes';

const TODAY = '2026-03-10';
const DATES = ['1999-07-04', '2025-10-01', '2026-03-09', '2026-03-11'];
const NOTES = DATES.map(date => ({ ...buildNote(date), createdAt: '', updatedAt: '' }));
const reader = {
  readNotes: async (range?: DateRange) =>
    NOTES.filter(note => !range || isInRange(note.localDate, range)),
};

test.each([
  { minCount: 2, expectedDates: ['2026-03-11', '2026-03-09'], isComplete: false },
  { minCount: 3, expectedDates: ['2026-03-11', '2026-03-09', '2025-10-01'], isComplete: false },
  { minCount: 9, expectedDates: [...DATES].reverse(), isComplete: true },
])('minCount $minCount reads only as far back as needed', async expected => {
  const { notes, isComplete } = await readRecentNotes(reader, TODAY, expected.minCount);
  expect(notes.map(note => note.localDate)).toEqual(expected.expectedDates);
  expect(isComplete).toBe(expected.isComplete);
});
