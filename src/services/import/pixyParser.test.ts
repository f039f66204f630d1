import { convertImportText, readImportFixture } from '../../../test/fixtures/importFiles';

function convertJson(json: object) {
  return convertImportText(JSON.stringify(json));
}

test('reads mood, sleep quality, message and tags on the item’s own date', async () => {
  const { records } = await convertImportText(readImportFixture('pixy.json'));

  expect(records).toMatchObject({
    checkIns: [
      { localDate: '2025-08-09', kind: 'imported', mood: 5, sleepQuality: 4, sleepHours: null },
      { localDate: '2025-08-12', kind: 'imported', mood: 2, sleepQuality: null },
    ],
    notes: [{ localDate: '2025-08-09', body: 'Lake swim' }],
    habits: [{ name: 'Swimming', type: 'observe' }],
    habitLogs: [{ localDate: '2025-08-09', done: true }],
  });
});

test('reads the older layout, with items keyed by date and tags under settings', async () => {
  const { records, moodsByDate } = await convertJson({
    items: {
      '2022-02-01': { date: '2022-02-01', rating: 'neutral', message: '', tags: [{ id: '1' }] },
      '2022-02-02': { date: '2022-02-02', rating: 'very_bad', message: '' },
    },
    settings: { tags: [{ id: '1', title: 'Friends' }] },
  });

  expect(moodsByDate).toEqual({ '2022-02-01': 3, '2022-02-02': 1 });
  expect(records.habits).toMatchObject([{ name: 'Friends' }]);
});

test('merges items that share a date, with their notes in time order', async () => {
  const date = '2025-08-09';
  const { records } = await convertJson({
    items: [
      { date, dateTime: `${date}T20:00:00Z`, rating: 'neutral', message: 'Evening' },
      { date, dateTime: `${date}T08:00:00Z`, rating: 'bad', message: 'Morning' },
    ],
  });

  expect(records.checkIns).toMatchObject([{ mood: 3 }]);
  expect(records.notes.map(note => note.body)).toEqual(['Morning', 'Evening']);
});

test('reports that emotions are not imported', async () => {
  const { preview } = await convertJson({
    items: [{ date: '2025-08-09', rating: 'good', emotions: ['calm'] }],
  });

  expect(preview.ignoredFields).toEqual(['emotions']);
});

test('reports a tag that the file does not name', async () => {
  const { preview } = await convertJson({
    items: [{ date: '2025-08-09', rating: 'good', tags: [{ id: 'deleted' }] }],
  });

  expect(preview.ignoredFields).toEqual(['tags without a name']);
});

test('refuses an unknown rating and names it', async () => {
  await expect(convertJson({ items: [{ date: '2025-08-09', rating: 'great' }] })).rejects.toThrow(
    /Entry 1 has a “rating” .* “great”/,
  );
});
