import RNFS from 'react-native-fs';

import { recordingFiles } from './recordingFiles';

const mockPaths = new Set<string>();
const mockListTree = root => [...mockPaths].filter(path => `${path}/`.startsWith(`${root}/`));

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/My Documents',
  mkdir: async () => {},
  exists: async path => mockListTree(path).length > 0,
  readdir: async directory => mockListTree(directory).map(path => path.split('/').pop()),
  unlink: async root => mockListTree(root).forEach(path => mockPaths.delete(path)),
  async moveFile(sourcePath, destinationPath) {
    if (!mockPaths.delete(sourcePath)) throw new Error('ENOENT');
    mockPaths.add(destinationPath);
  },
  downloadFile: jest.fn(),
}));

async function saveRecording(userId, audioKey) {
  mockPaths.add('/cache/recording.m4a');
  await recordingFiles.save(userId, audioKey, 'file:///cache/recording.m4a');
}

function downloadRecording(finishDownload) {
  jest.mocked(RNFS.downloadFile).mockImplementationOnce(options => {
    mockPaths.add(options.toFile);
    return { promise: new Promise(resolve => finishDownload(resolve, options)) };
  });
  return recordingFiles.download('user-a', 'key', 'https://example.com/audio');
}

beforeEach(() => mockPaths.clear());

it('moves a recording out of the cache and returns an encoded URI', async () => {
  await saveRecording('user-a', 'key');
  expect(await recordingFiles.getUri('user-a', 'key')).toBe(
    'file:///My%20Documents/recordings/user-a/key.m4a',
  );
});

it("clears one user's recordings and the unsaved one, and keeps another user's", async () => {
  await saveRecording('user-a', 'key-a');
  await saveRecording('user-b', 'key-b');
  mockPaths.add('/cache/recording.m4a');

  await recordingFiles.clear('user-a');

  expect([...mockPaths]).toEqual(['/My Documents/recordings/user-b/key-b.m4a']);
});

it("refuses an audioKey that leads into another user's directory", async () => {
  await saveRecording('user-b', 'key');
  await expect(recordingFiles.getUri('user-a', '../user-b/key')).rejects.toThrow('file name');
});

it('lists a downloaded recording', async () => {
  await downloadRecording(resolve => resolve({ statusCode: 200 }));
  expect(await recordingFiles.listAudioKeys('user-a')).toEqual(['key']);
});

it('stores nothing when the server refuses a download', async () => {
  await expect(downloadRecording(resolve => resolve({ statusCode: 404 }))).rejects.toThrow('404');
  expect(mockPaths.size).toBe(0);
});

it('rejects when iOS reports a dropped download as resumable', async () => {
  const download = downloadRecording((_resolve, options) => options.resumable());
  await expect(download).rejects.toThrow('interrupted');
});
