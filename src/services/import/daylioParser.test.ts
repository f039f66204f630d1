import { convertImportText, readImportFixture } from '../../../test/fixtures/importFiles';
import { LIMITS } from '../../domain/limits';

const HEADER = 'full_date,time,mood,activities,note_title,note';

function convertRows(...rows: string[]) {
  return convertImportText([HEADER, ...rows].join('\n'));
}

describe('a current Daylio export', () => {
  const text = readImportFixture('daylio.csv');

  test('previews its days, custom moods, activities and ignored columns', async () => {
    const { preview } = await convertImportText(text);

    expect(preview).toMatchObject({
      format: 'daylio',
      dayCount: 3,
      noteCount: 3,
      range: { from: '2025-11-14', to: '2025-11-19' },
      activities: [
        { name: 'cycling', dayCount: 2 },
        { name: 'cooking', dayCount: 1 },
      ],
      ignoredFields: ['scales'],
    });
    expect(preview.moodLabels.filter(mood => mood.defaultLevel === null)).toEqual([
      { label: 'cosy', entryCount: 1, defaultLevel: null },
    ]);
  });

  test('gives each day the mean mood, rounded half up', async () => {
    const { moodsByDate } = await convertImportText(text, { cosy: 4 });

    expect(moodsByDate).toEqual({ '2025-11-14': 2, '2025-11-18': 4, '2025-11-19': 5 });
  });

  test('gives no mood to a day with an unmapped label', async () => {
    expect((await convertImportText(text)).moodsByDate['2025-11-18']).toBeNull();
  });

  test('lets a chosen level override a default one', async () => {
    expect((await convertImportText(text, { bad: 1 })).moodsByDate['2025-11-14']).toBe(1);
  });

  test('turns notes into plain text, in time order', async () => {
    const { records } = await convertImportText(text);

    expect(records.notes.map(note => [note.title, note.body])).toEqual([
      [null, 'Crème 明天 🌧'],
      [null, 'Packing late'],
      ['Moving day', 'Boxes everywhere\nStill smiling, said "done" when 2 < 5'],
    ]);
  });

  test('turns activities into observe habits with one tick a day', async () => {
    const { records } = await convertImportText(text);
    const [cycling, cooking] = records.habits;

    expect(cycling).toMatchObject({ name: 'cycling', type: 'observe' });
    expect(records.habitLogs).toEqual([
      { habitId: cycling?.id, localDate: '2025-11-18', done: true },
      { habitId: cycling?.id, localDate: '2025-11-19', done: true },
      { habitId: cooking?.id, localDate: '2025-11-19', done: true },
    ]);
  });

  test('derives the same ids in every release', async () => {
    const { records } = await convertImportText(text);

    expect([records.notes[0]?.id, records.habits[0]?.id]).toEqual([
      '338d383a-9d3e-5521-9fbd-5a6aa191b95b',
      '706d1096-1df0-5edf-9eeb-309b626335b9',
    ]);
  });
});

test('reads the 2019 layout with Italian labels', async () => {
  const { moodsByDate } = await convertImportText(
    'full_date,date,weekday,time,mood,activities,note\n' +
      '2019-04-08,8 aprile,lunedì,20:00,così così,"sport",""\n' +
      '2019-04-07,7 aprile,domenica,22:10,alla grande,"famiglia | mare"',
  );

  expect(moodsByDate).toEqual({ '2019-04-07': 5, '2019-04-08': 3 });
});

test('reads a file that a German spreadsheet saved', async () => {
  const { moodsByDate, records } = await convertImportText(
    'full_date;date;weekday;time;mood;activities;note_title;note\r\n' +
      '17.03.2025;17. März;Montag;19:00;Gut;Lesen;;"Kühl; später Sonne"\r\n;;;;;;;\r\n' +
      '04.03.2025;4. März;Dienstag;18:00;Schlecht;;;\r\n',
  );

  expect(moodsByDate).toEqual({ '2025-03-04': 2, '2025-03-17': 4 });
  expect(records.notes.map(note => note.body)).toEqual(['Kühl; später Sonne']);
});

describe('notes', () => {
  test.each([
    ['<ul><li>one</li><li>two</li></ul>after', '• one\n• two\nafter'],
    ['a<b & c &amp; <3 <tag>', 'a<b & c &amp; <3 <tag>'],
    ['nul\0 removed', 'nul removed'],
  ])('%j becomes %j', async (markup, expectedBody) => {
    const { records } = await convertRows(`2025-01-01,09:00,good,,,${markup}`);

    expect(records.notes[0]?.body).toBe(expectedBody);
  });

  test('a line that starts with a date stays in its note', async () => {
    const body = 'Plans\n2025-02-01, pack, clean, drive, eat, rest, sleep';
    const { records } = await convertRows(`2025-01-01,09:00,good,,,"${body}"`);

    expect(records.notes[0]?.body).toBe(body);
  });

  test('a title without text becomes the body', async () => {
    const { records } = await convertRows('2025-01-01,09:00,good,,Only a title,');

    expect(records.notes).toMatchObject([{ title: null, body: 'Only a title' }]);
  });

  test('a title over the limit moves into the body', async () => {
    const title = 'T'.repeat(LIMITS.noteTitleLength + 1);
    const { records } = await convertRows(`2025-01-01,09:00,good,,${title},Text`);

    expect(records.notes).toMatchObject([{ title: null, body: `${title}\n\nText` }]);
  });

  test('text over the limit is split between code points', async () => {
    const text = '🙂'.repeat(LIMITS.noteBodyLength + 2);
    const { records } = await convertRows(`2025-01-01,09:00,good,,,${text}`);

    expect(records.notes.map(note => note.body)).toEqual([text.slice(0, -4), '🙂🙂']);
  });

  test('equal notes at the same time stay separate and ordered', async () => {
    const row = '2025-01-01,09:00,good,,,Same';
    const [first, second] = (await convertRows(row, row)).records.notes;

    expect(first?.id).not.toBe(second?.id);
    expect(Date.parse(`${second?.createdAt}`)).toBe(Date.parse(`${first?.createdAt}`) + 1);
  });

  test('an entry added later leaves the ids of that day’s other notes unchanged', async () => {
    const eveningRow = '2025-01-01,21:00,good,,,Evening';
    const before = await convertRows(eveningRow);
    const after = await convertRows(eveningRow, '2025-01-01,08:00,good,,,Morning');

    expect(after.records.notes[1]?.id).toBe(before.records.notes[0]?.id);
  });

  test('times in an unknown spelling keep the file’s order', async () => {
    const { records } = await convertRows(
      '2025-01-01,下午1:00,good,,,Later',
      '2025-01-01,上午9:00,good,,,Earlier',
    );

    expect(records.notes.map(note => note.body)).toEqual(['Earlier', 'Later']);
  });
});

test('the preview says when times cannot be read', async () => {
  const { preview } = await convertRows('2025-01-01,evening,good,,,');

  expect(preview.ignoredFields).toEqual(['unreadable times of day']);
});

test('activities that differ only in case are one habit', async () => {
  const { preview } = await convertRows('2025-01-02,,good,Yoga,,', '2025-01-01,,good,yoga,,');

  expect(preview.activities).toMatchObject([{ name: 'yoga', dayCount: 2 }]);
});

test('a file of many chunks keeps every multi-line note', async () => {
  const bodies = Array.from({ length: 1500 }, (_, index) => `${index} "${'x,'.repeat(99)}"\nend`);
  const rows = bodies.map(body => `2025-01-01,09:00,good,,,"${body.replace(/"/g, '""')}"`);
  const { records } = await convertRows(...rows);

  expect(records.notes.map(note => note.body)).toEqual(bodies.reverse());
});
