import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';

import type { ExportFile, ExportFiles, FileDescription } from '../files';
import {
  downloadFile,
  joinPath,
  prepareDestination,
  removePath,
  toFilePath,
  toFileUri,
} from './fileSystem';

/** On Android, react-native-share can read only from the cache directory. */
const EXPORT_DIRECTORY = `${RNFS.CachesDirectoryPath}/exports`;

export async function createExportFile(
  description: FileDescription,
  writeFile: (path: string) => Promise<unknown>,
): Promise<ExportFile> {
  const path = joinPath(EXPORT_DIRECTORY, description.name);
  await prepareDestination(path);
  await writeFile(path);
  return { ...description, uri: toFileUri(path) };
}

export const exportFiles: ExportFiles = {
  // react-native-fs encodes in JavaScript, which would block the screen on a large file.
  writeText: (description, text) =>
    createExportFile(description, path => BlobUtil.fs.writeFile(path, text, 'utf8')),
  download: (description, url) => createExportFile(description, path => downloadFile(url, path)),
  copy: (description, sourceUri) =>
    createExportFile(description, path => RNFS.copyFile(toFilePath(sourceUri), path)),
  remove: file => removePath(toFilePath(file.uri)),
  clear: () => removePath(EXPORT_DIRECTORY),
};
