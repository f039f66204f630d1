import { openTestStore } from '../../../test/fakes/userStore';
import { buildCheckIn } from '../../../test/support/records';
import { shareCheckInCsv } from './shareExport';

const TODAY = '2026-03-10';

async function createExportContext() {
  const { platform, store } = await openTestStore();
  await store.writer.save({ checkIns: [buildCheckIn(TODAY)] });
  return { platform, store, today: TODAY, signal: new AbortController().signal };
}

test('an export file is deleted from the phone after it is shared', async () => {
  const context = await createExportContext();

  await shareCheckInCsv(context);

  expect(context.platform.sharedFiles).toEqual([
    expect.objectContaining({ content: expect.any(Blob) }),
  ]);
  expect(context.platform.fileSystem.size).toBe(0);
});

test('an export file is deleted when the share sheet fails', async () => {
  const context = await createExportContext();
  jest.spyOn(context.platform, 'share').mockRejectedValue(new Error('No share sheet'));

  await expect(shareCheckInCsv(context)).rejects.toThrow('No share sheet');

  expect(context.platform.fileSystem.size).toBe(0);
});
