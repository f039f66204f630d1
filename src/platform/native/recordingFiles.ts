import RNFS from 'react-native-fs';

import type { RecordingFiles } from '../audio';
import {
  downloadFile,
  joinPath,
  moveFile,
  removePath,
  TEMPORARY_RECORDING_PATH,
  toFilePath,
  toFileUri,
} from './fileSystem';

const EXTENSION = '.m4a';

function getDirectory(userId: string): string {
  return joinPath(`${RNFS.DocumentDirectoryPath}/recordings`, userId);
}

function getPath(userId: string, audioKey: string): string {
  return joinPath(getDirectory(userId), audioKey + EXTENSION);
}

async function getUri(userId: string, audioKey: string): Promise<string | null> {
  const path = getPath(userId, audioKey);
  return (await RNFS.exists(path)) ? toFileUri(path) : null;
}

export const recordingFiles: RecordingFiles = {
  save: async (userId, audioKey, recordingUri) =>
    moveFile(toFilePath(recordingUri), getPath(userId, audioKey)),
  download: async (userId, audioKey, url) => downloadFile(url, getPath(userId, audioKey)),
  exists: async (userId, audioKey) => RNFS.exists(getPath(userId, audioKey)),
  getUri,
  async appendToFormData(userId, audioKey, formData) {
    const uri = await getUri(userId, audioKey);
    if (uri === null) throw new Error(`No recording for audioKey ${audioKey}`);
    formData.append('file', { uri, name: audioKey + EXTENSION, type: 'audio/mp4' });
  },
  async listAudioKeys(userId) {
    const directory = getDirectory(userId);
    if (!(await RNFS.exists(directory))) return [];
    const fileNames = await RNFS.readdir(directory);
    return fileNames.map(fileName => fileName.slice(0, -EXTENSION.length));
  },
  remove: async (userId, audioKey) => removePath(getPath(userId, audioKey)),
  async clear(userId) {
    await removePath(getDirectory(userId));
    await removePath(TEMPORARY_RECORDING_PATH);
  },
};
