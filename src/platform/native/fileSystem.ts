import RNFS from 'react-native-fs';
import { v4 as createUuid } from 'uuid';

const FILE_SCHEME = 'file://';

/** Where the recorder writes, until `RecordingFiles.save` moves the file. */
export const TEMPORARY_RECORDING_PATH = `${RNFS.CachesDirectoryPath}/recording.m4a`;

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Refuses a `name` that would leave `directory`. Names can come from an imported file. */
export function joinPath(directory: string, name: string): string {
  if (name === '' || name === '.' || name === '..' || name.includes('/')) {
    throw new Error(`"${name}" is not a valid file name`);
  }
  return `${directory}/${name}`;
}

/** Removes a file or a directory tree, if it exists. */
export async function removePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) await RNFS.unlink(path);
}

/** Creates the parent directory and removes an existing file, which iOS refuses to overwrite. */
export async function prepareDestination(path: string): Promise<void> {
  await RNFS.mkdir(getParentDirectory(path));
  await removePath(path);
}

export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  await prepareDestination(destinationPath);
  await RNFS.moveFile(sourcePath, destinationPath);
}

/** Leaves nothing at `destinationPath` unless the whole file has arrived. */
export async function downloadFile(url: string, destinationPath: string): Promise<void> {
  const temporaryPath = `${RNFS.CachesDirectoryPath}/${createUuid()}.download`;
  try {
    const { statusCode } = await new Promise<RNFS.DownloadResult>((resolve, reject) => {
      RNFS.downloadFile({
        fromUrl: url,
        toFile: temporaryPath,
        cacheable: false,
        // iOS reports a dropped connection only here, and never settles the promise.
        resumable: () => reject(new Error('The download was interrupted')),
      }).promise.then(resolve, reject);
    });
    if (statusCode !== 200) throw new Error(`Download failed with status ${statusCode}`);
    await moveFile(temporaryPath, destinationPath);
  } finally {
    await removePath(temporaryPath);
  }
}
