import Papa from 'papaparse';

import { yieldToEventLoop } from '../chunking';
import { ImportError } from './importError';
import { normalizeLabel } from './importText';

const DELIMITERS = [',', ';', '\t'];
const MAX_PREAMBLE_LINES = 20;
const MAX_PREAMBLE_LENGTH = 20_000;
const CHUNK_LENGTH = 128 * 1024;

export interface CsvRow {
  /** The 1-based row number that a spreadsheet shows. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** Lower case, with underscores between words. */
  columnNames: string[];
  /** Without blank rows. */
  rows: CsvRow[];
  delimiter: string;
  endsWithLineBreak: boolean;
}

interface CsvHeader {
  columnNames: string[];
  delimiter: string;
  /** True when a space follows the delimiter. */
  isPadded: boolean;
  rowNumber: number;
  /** Index of the first character after the header line. */
  endIndex: number;
}

type HeaderPredicate = (columnNames: string[]) => boolean;

/** Removes spaces between `delimiter` and an opening quote, which papaparse would read as text. */
function removeQuotePadding(text: string, delimiter: string): string {
  const quotedTextOrPadding = new RegExp(`("[^"]*")|(${delimiter}) +(?=")`, 'g');
  return text.replace(quotedTextOrPadding, '$1$2');
}

function findHeader(text: string, isHeader: HeaderPredicate): CsvHeader | null {
  const lines = text.slice(0, MAX_PREAMBLE_LENGTH).split('\n', MAX_PREAMBLE_LINES + 1);
  let endIndex = 0;
  for (const [lineIndex, line] of lines.entries()) {
    endIndex += line.length + 1;
    for (const delimiter of DELIMITERS) {
      const cells =
        Papa.parse<string[]>(removeQuotePadding(line, delimiter), { delimiter }).data[0] ?? [];
      const columnNames = cells.map(cell => normalizeLabel(cell).replace(/[ -]/g, '_'));
      if (isHeader(columnNames)) {
        const isPadded = line.includes(`${delimiter} `);
        return { columnNames, delimiter, isPadded, rowNumber: lineIndex + 1, endIndex };
      }
    }
  }
  return null;
}

function parseRows(body: string, header: CsvHeader): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let rowNumber = header.rowNumber;

  return new Promise((resolve, reject) => {
    const handleChunk = ({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
      // An error past the last row belongs to a partial row, which the next chunk parses again.
      const errorRowIndex = errors.find(error => (error.row ?? 0) < data.length)?.row;
      if (errorRowIndex !== undefined) {
        reject(
          new ImportError(
            `Row ${rowNumber + errorRowIndex + 1} has a quotation mark that is never closed or is out of place. The file may be cut short. Export it again.`,
          ),
        );
        parser.abort();
        return;
      }
      for (const cells of data) {
        rowNumber += 1;
        if (cells.some(cell => cell.trim() !== '')) rows.push({ rowNumber, cells });
      }
      parser.pause();
      void yieldToEventLoop().then(() => parser.resume());
    };
    // The typings allow `chunk` only for files, but papaparse streams strings the same way.
    Papa.parse<string[]>(body, {
      delimiter: header.delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: handleChunk,
      complete: () => resolve(rows),
    } as Papa.ParseConfig<string[]>);
  });
}

/**
 * Parses CSV with any common delimiter and line ending. The table starts at the first line for
 * which `isHeader` is true; returns null when there is none.
 */
export async function parseCsvTable(
  text: string,
  isHeader: HeaderPredicate,
): Promise<CsvTable | null> {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const header = findHeader(normalizedText, isHeader);
  if (!header) return null;
  const body = normalizedText.slice(header.endIndex);
  const rows = await parseRows(
    header.isPadded ? removeQuotePadding(body, header.delimiter) : body,
    header,
  );
  return {
    columnNames: header.columnNames,
    delimiter: header.delimiter,
    rows,
    endsWithLineBreak: body.endsWith('\n'),
  };
}
