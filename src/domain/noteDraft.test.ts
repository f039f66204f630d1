import {
  buildNoteContent,
  createEmptyNoteDraft,
  createNoteDraft,
  findResumableDraft,
  getNoteLengthError,
  hasNoteChanges,
} from './noteDraft';

const DATE = '2026-03-10';
const emptyDraft = createEmptyNoteDraft('id', DATE);
const voiceDraft = { ...emptyDraft, audioKey: 'key', audioSeconds: 4 };

test('a recording without text is saved with the body "Voice note"', () => {
  expect(buildNoteContent(voiceDraft)).toMatchObject({ title: null, body: 'Voice note' });
});

test('a note with only a recording reopens with an empty text', () => {
  const note = { ...buildNoteContent(voiceDraft)!, createdAt: 'first', updatedAt: 'second' };

  expect(createNoteDraft(note)).toEqual({ ...voiceDraft, openedVersion: 'second' });
});

test('a draft with neither text nor a recording builds no note', () => {
  expect(buildNoteContent({ ...emptyDraft, title: 'Title', body: ' \n' })).toBeNull();
});

test('whitespace alone is not a change, and a recording is', () => {
  expect(hasNoteChanges({ ...emptyDraft, body: '\n' }, emptyDraft)).toBe(false);
  expect(hasNoteChanges(voiceDraft, emptyDraft)).toBe(true);
});

test('length limits count code points', () => {
  const longestDraft = { ...emptyDraft, title: '🙂'.repeat(120), body: '🙂'.repeat(10_000) };

  expect(getNoteLengthError(longestDraft)).toBeUndefined();
  expect(getNoteLengthError({ ...longestDraft, title: 'a'.repeat(121) })).toMatch(/title.* 120 /);
  expect(getNoteLengthError({ ...longestDraft, body: 'a'.repeat(10_001) })).toMatch(/ 10,000 /);
});

describe('findResumableDraft', () => {
  test('finds the new note of the same date', () => {
    const otherDayDraft = createEmptyNoteDraft('other', '2026-03-09');

    expect(findResumableDraft([otherDayDraft, emptyDraft], DATE)).toBe(emptyDraft);
  });

  test('skips an edit of a saved note', () => {
    expect(findResumableDraft([{ ...emptyDraft, openedVersion: 'v1' }], DATE)).toBeUndefined();
  });

  test('with a prompt, finds only a draft with that title', () => {
    const promptedDraft = createEmptyNoteDraft('prompted', DATE, 'What helped?');

    expect(findResumableDraft([emptyDraft, promptedDraft], DATE, 'What helped?')).toBe(
      promptedDraft,
    );
  });
});
