import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

import type { DocumentPicker } from '../files';
import { getParentDirectory, removePath, toFilePath } from './fileSystem';

async function readDocument(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Copying the document failed: ${copy.copyError}`);

  const path = toFilePath(copy.localUri);
  try {
    // react-native-fs decodes in JavaScript, which would block the screen on a large file.
    const text: unknown = await BlobUtil.fs.readFile(path, 'utf8');
    if (typeof text !== 'string') throw new Error('The document is not valid UTF-8');
    return text;
  } finally {
    // Each copy has a directory of its own.
    await removePath(getParentDirectory(path));
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: providers report CSV and JSON files under many MIME types.
      const [{ uri, name, size }] = await pick();
      return { name: name ?? '', sizeBytes: size, readText: () => readDocument(uri) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
