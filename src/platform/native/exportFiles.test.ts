import { exportFiles } from './exportFiles';

const mockFiles = new Map<string, string>();

jest.mock('react-native-blob-util', () => ({
  fs: { writeFile: async (path, text) => mockFiles.set(path, text) },
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: async () => {},
  exists: async path => mockFiles.has(path),
  unlink: async path => mockFiles.delete(path),
  async copyFile(sourcePath, destinationPath) {
    if (mockFiles.has(destinationPath)) throw new Error('iOS does not overwrite a file');
    mockFiles.set(destinationPath, mockFiles.get(sourcePath));
  },
}));

const description = { name: 'my notes.txt', mimeType: 'text/plain' };

beforeEach(() => mockFiles.clear());

it('replaces an earlier export of the same name', async () => {
  await exportFiles.writeText(description, 'Earlier');
  mockFiles.set('/My Documents/source', 'Later');

  await exportFiles.copy(description, 'file:///My%20Documents/source');

  expect(mockFiles.get('/cache/exports/my notes.txt')).toBe('Later');
});

it('removes a file whose name is encoded in its URI', async () => {
  const file = await exportFiles.writeText(description, 'Text');
  expect(mockFiles.size).toBe(1);

  await exportFiles.remove(file);

  expect(mockFiles.size).toBe(0);
});
