import { addDays, type DateRange, type LocalDate } from '../../domain/localDate';
import type { PickedDocument } from '../../platform';
import { ImportError, quoteValue } from './importError';
import { createImportPreview, type ImportPreview } from './importPreview';
import type { ImportSource } from './importSource';
import { checkImportFileSize, parseImportFile } from './parseImportFile';

const EARLIEST_DATE = '1970-01-01';

export interface ImportFile {
  name: string;
  source: ImportSource;
  preview: ImportPreview;
}

function checkDateRange({ from, to }: DateRange, today: LocalDate): void {
  if (from < EARLIEST_DATE) {
    throw new ImportError(
      `This file has an entry dated ${quoteValue(from)}, which is before 1970. Check that entry’s year.`,
    );
  }
  // An entry that was written further east can be dated tomorrow.
  if (to > addDays(today, 1)) {
    throw new ImportError(
      `This file has an entry dated ${quoteValue(to)}, which is in the future. Check that entry, and the date on this phone.`,
    );
  }
}

/** Reads, parses and previews `picked`, and changes nothing. Throws `ImportError`. */
export async function readImportFile(
  picked: PickedDocument,
  today: LocalDate,
): Promise<ImportFile> {
  checkImportFileSize(picked.sizeBytes ?? 0);
  const text = await picked.readText().catch(() => {
    throw new ImportError(
      'This file couldn’t be opened as text. Use the original export, or save it again as “CSV UTF-8”.',
    );
  });
  // Covers a provider that reports no size: a file has at least as many bytes as UTF-16 units.
  checkImportFileSize(text.length);
  const source = await parseImportFile(text);
  const preview = await createImportPreview(source);
  if (preview.range) checkDateRange(preview.range, today);
  return { name: picked.name, source, preview };
}
