import type {
  DocumentPicker,
  ExportFile,
  ExportFiles,
  FileDescription,
  PdfPrinter,
  ShareFiles,
} from '../../src/platform';
import { fetchBlob } from './fetchBlob';
import { PDF_PRINT_PATH } from './pdfPrintPath';

const exportUris = new Set<string>();

function createExportFile(description: FileDescription, content: Blob | string): ExportFile {
  const uri = URL.createObjectURL(new Blob([content], { type: description.mimeType }));
  exportUris.add(uri);
  return { ...description, uri };
}

function removeExportFile(uri: string): void {
  URL.revokeObjectURL(uri);
  exportUris.delete(uri);
}

export const exportFiles: ExportFiles = {
  writeText: async (description, text) => createExportFile(description, text),
  download: async (description, url) => createExportFile(description, await fetchBlob(url)),
  copy: async (description, sourceUri) => createExportFile(description, await fetchBlob(sourceUri)),
  remove: async file => removeExportFile(file.uri),
  clear: async () => exportUris.forEach(removeExportFile),
};

/** Chromium drops downloads beyond ten a second. */
const DOWNLOAD_INTERVAL_MS = 150;

/** Downloads each file in place of opening a share sheet. */
export const share: ShareFiles = async files => {
  for (const [index, file] of files.entries()) {
    if (index > 0) await new Promise(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
    Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
  }
  return true;
};

export const pdfPrinter: PdfPrinter = {
  async print(request) {
    const content = await fetchBlob(PDF_PRINT_PATH, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
    });
    return createExportFile({ name: request.fileName, mimeType: 'application/pdf' }, content);
  },
};

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    document.body.append(input);
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
