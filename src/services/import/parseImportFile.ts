import type { LocalDate } from '../../domain/localDate';
import { parseDaylioCsv } from './daylioParser';
import { parseEvendayJson } from './evendayParser';
import { ImportError } from './importError';
import type { ImportSource } from './importSource';
import { parsePixyJson } from './pixyParser';

const BYTE_ORDER_MARK = '\uFEFF';
const REPLACEMENT_CHARACTER = '\uFFFD';
const ZIP_SIGNATURE = 'PK\x03\x04';

const UNREADABLE_TEXT_MESSAGE =
  'This file isn’t saved as UTF-8 text, so some letters would be lost. Use the original export, or save it again as UTF-8 (in Excel, “CSV UTF-8”).';
const UNKNOWN_FORMAT_MESSAGE =
  'This doesn’t look like an export from Evenday, Daylio or Pixy. Choose the JSON file from Evenday or Pixy, or the CSV file from Daylio.';

function parseJsonObject(text: string): object {
  try {
    return JSON.parse(text) as object;
  } catch {
    throw new ImportError(
      'This file isn’t valid JSON. It may be cut short, or have extra text from an edit. Export it again and choose the new copy.',
    );
  }
}

async function parseByFormat(text: string, today: LocalDate): Promise<ImportSource | null> {
  if (!/^\s*\{/.test(text)) {
    const source = await parseDaylioCsv(text, today);
    // JSON below a comment or a code fence goes on, to be refused as invalid JSON.
    if (source || !/"(items|formatVersion)"\s*:/.test(text)) return source;
  }
  const json = parseJsonObject(text);
  if ('formatVersion' in json) return parseEvendayJson(json);
  return 'items' in json ? parsePixyJson(json, today) : null;
}

function isEmpty(source: ImportSource): boolean {
  return source.format === 'evenday'
    ? Object.values(source.records).every((records: unknown[]) => records.length === 0)
    : source.entries.length === 0;
}

/** Parses an Evenday, Daylio or Pixy export, told apart by content. Throws `ImportError`. */
export async function parseImportFile(fileText: string, today: LocalDate): Promise<ImportSource> {
  const hasByteOrderMark = fileText.startsWith(BYTE_ORDER_MARK);
  const text = hasByteOrderMark ? fileText.slice(1) : fileText;
  if (!/\S/.test(text)) throw new ImportError('This file is empty. Export it again.');
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new ImportError(
      'This is a backup, workbook or ZIP file. Choose the CSV file from Daylio, or the JSON file from Evenday or Pixy.',
    );
  }
  // Decoding turns bytes of another encoding into U+FFFD, and a first letter in UTF-16 into a NUL
  // and that letter. In a file that is marked as UTF-8, U+FFFD is the user's own text.
  if (
    !hasByteOrderMark &&
    (text.includes(REPLACEMENT_CHARACTER) || text.slice(0, 2).includes('\0'))
  ) {
    throw new ImportError(UNREADABLE_TEXT_MESSAGE);
  }

  const source = await parseByFormat(text, today);
  if (!source) throw new ImportError(UNKNOWN_FORMAT_MESSAGE);
  if (isEmpty(source)) throw new ImportError('This file has no entries to import.');
  return source;
}
