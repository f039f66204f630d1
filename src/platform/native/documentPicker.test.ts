import { pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';

import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(async () => [{ uri: 'content://documents/1', name: 'a.csv', size: 4 }]),
  keepLocalCopy: async () => [{ status: 'success', localUri: 'file:///cache/copy/document' }],
}));
jest.mock('react-native-blob-util', () => ({ fs: { readFile: jest.fn(async () => 'text') } }));
jest.mock('react-native-fs', () => ({ exists: async () => true, unlink: jest.fn() }));

it('returns null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await documentPicker.pickDocument()).toBeNull();
});

it('removes its copy after reading', async () => {
  const pickedDocument = await documentPicker.pickDocument();
  expect(await pickedDocument.readText()).toBe('text');
  expect(RNFS.unlink).toHaveBeenCalledWith('/cache/copy');
});

it('rejects when iOS cannot decode the file', async () => {
  jest.mocked(BlobUtil.fs.readFile).mockResolvedValueOnce(null);
  const pickedDocument = await documentPicker.pickDocument();
  await expect(pickedDocument.readText()).rejects.toThrow('not valid UTF-8');
});
