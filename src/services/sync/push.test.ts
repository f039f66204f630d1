import { openTestStore } from '../../../test/fakes/userStore';
import { buildNote } from '../../../test/support/records';
import { LIMITS } from '../../domain/limits';
import { pushCollection } from './push';

const MAX_REQUEST_BYTES = 10_000_000;

test('200 notes of the maximum length are sent once each, in requests far below the size limit', async () => {
  const { store } = await openTestStore();
  const body = '🙂'.repeat(LIMITS.noteBodyLength);
  const notes = Array.from({ length: 200 }, () => buildNote('2026-03-10', { body }));
  await store.writer.save({ notes });
  const put = jest.fn(async () => ({ records: [], serverTime: new Date().toISOString() }));

  await pushCollection({ put }, store, 'notes', () => {});

  const batches = put.mock.calls.map(([, request]) => request.body.records);
  const byteCounts = batches.map(batch => Buffer.byteLength(JSON.stringify(batch)));
  expect(Math.max(...byteCounts)).toBeLessThan(MAX_REQUEST_BYTES / 10);
  expect(
    batches
      .flat()
      .map(({ id }) => id)
      .sort(),
  ).toEqual(notes.map(({ id }) => id).sort());
});
