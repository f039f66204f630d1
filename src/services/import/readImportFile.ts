import { LIMITS } from '../../domain/limits';
import type { LocalDate } from '../../domain/localDate';
import type { PickedDocument } from '../../platform';
import { ImportError } from './importError';
import { createImportPreview, type ImportPreview } from './importPreview';
import type { ImportSource } from './importSource';
import { parseImportFile } from './parseImportFile';

export interface ImportFile {
  name: string;
  source: ImportSource;
  preview: ImportPreview;
}

function checkFileSize(byteCount: number): void {
  if (byteCount <= LIMITS.importFileBytes) return;
  throw new ImportError(
    `This file is larger than ${LIMITS.importFileBytes / 1024 / 1024} MB, the most that Evenday can import.`,
  );
}

/** Reads, parses and previews `pickedDocument`, and changes nothing. Throws `ImportError`. */
export async function readImportFile(
  pickedDocument: PickedDocument,
  today: LocalDate,
): Promise<ImportFile> {
  checkFileSize(pickedDocument.sizeBytes ?? 0);
  const text = await pickedDocument.readText().catch(() => {
    throw new ImportError(
      'This file couldn’t be opened as text. Use the original export, or save it again as UTF-8.',
    );
  });
  // Covers a provider that reports no size: a file has at least as many bytes as UTF-16 units.
  checkFileSize(text.length);
  const source = await parseImportFile(text, today);
  return { name: pickedDocument.name, source, preview: await createImportPreview(source) };
}
