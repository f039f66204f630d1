import { fetchBlob } from '../../dev/standIns/fetchBlob';
import type { ExportFile, ExportFiles, FileDescription, RecordingFiles } from '../../src/platform';

/** The content of each file, by URI. */
export type FakeFileSystem = Map<string, Blob>;

function readFile(fileSystem: FakeFileSystem, uri: string): Blob {
  const content = fileSystem.get(uri);
  if (!content) throw new Error(`No file at ${uri}`);
  return content;
}

function listUris(fileSystem: FakeFileSystem, directory: string): string[] {
  return [...fileSystem.keys()].filter(uri => uri.startsWith(directory));
}

function removeDirectory(fileSystem: FakeFileSystem, directory: string): void {
  listUris(fileSystem, directory).forEach(uri => fileSystem.delete(uri));
}

export function createFakeRecordingFiles(fileSystem: FakeFileSystem): RecordingFiles {
  const getDirectory = (userId: string) => `file:///recordings/${userId}/`;
  const toUri = (userId: string, audioKey: string) => getDirectory(userId) + audioKey;
  return {
    async save(userId, audioKey, recordingUri) {
      fileSystem.set(toUri(userId, audioKey), readFile(fileSystem, recordingUri));
      fileSystem.delete(recordingUri);
    },
    async download(userId, audioKey, url) {
      fileSystem.set(toUri(userId, audioKey), await fetchBlob(url));
    },
    exists: async (userId, audioKey) => fileSystem.has(toUri(userId, audioKey)),
    async getUri(userId, audioKey) {
      const uri = toUri(userId, audioKey);
      return fileSystem.has(uri) ? uri : null;
    },
    async appendToFormData(userId, audioKey, formData) {
      formData.append('file', readFile(fileSystem, toUri(userId, audioKey)), `${audioKey}.m4a`);
    },
    async listAudioKeys(userId) {
      const directory = getDirectory(userId);
      return listUris(fileSystem, directory).map(uri => uri.slice(directory.length));
    },
    remove: async (userId, audioKey) => void fileSystem.delete(toUri(userId, audioKey)),
    clear: async userId => removeDirectory(fileSystem, getDirectory(userId)),
  };
}

const EXPORT_DIRECTORY = 'file:///exports/';

export function createFakeExportFiles(fileSystem: FakeFileSystem): ExportFiles {
  function writeFile(description: FileDescription, content: Blob): ExportFile {
    const uri = EXPORT_DIRECTORY + description.name;
    fileSystem.set(uri, content);
    return { ...description, uri };
  }
  return {
    writeText: async (description, text) => writeFile(description, new Blob([text])),
    download: async (description, url) => writeFile(description, await fetchBlob(url)),
    copy: async (description, sourceUri) => writeFile(description, readFile(fileSystem, sourceUri)),
    remove: async file => void fileSystem.delete(file.uri),
    clear: async () => removeDirectory(fileSystem, EXPORT_DIRECTORY),
  };
}
