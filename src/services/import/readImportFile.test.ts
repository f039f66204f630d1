import {
  createPickedDocument,
  IMPORT_DATE,
  readImportFixture,
} from '../../../test/fixtures/importFiles';
import { LIMITS } from '../../domain/limits';
import { readImportFile } from './readImportFile';

test('refuses a file above the size limit without reading it', async () => {
  const pickedDocument = {
    name: 'export',
    sizeBytes: LIMITS.importFileBytes + 1,
    readText: jest.fn(),
  };

  await expect(readImportFile(pickedDocument, IMPORT_DATE)).rejects.toThrow(/50 MB/);

  expect(pickedDocument.readText).not.toHaveBeenCalled();
});

test('reads a file at the size limit', async () => {
  const pickedDocument = {
    ...createPickedDocument(readImportFixture('pixy.json')),
    sizeBytes: LIMITS.importFileBytes,
  };

  expect((await readImportFile(pickedDocument, IMPORT_DATE)).preview.dayCount).toBe(2);
});
