import type { CsvTable } from './csvTable';
import { ImportError, quoteValue } from './importError';

function checkColumns({ columnNames, rows }: CsvTable): void {
  const duplicateName = columnNames.find(
    (name, index) => name !== '' && columnNames.indexOf(name) !== index,
  );
  if (duplicateName !== undefined) {
    throw new ImportError(
      `The file has two columns named ${quoteValue(duplicateName)}. Remove one and try again.`,
    );
  }
  const overlongRow = rows.find(({ cells }) =>
    cells.some((cell, index) => !columnNames[index] && cell.trim() !== ''),
  );
  if (overlongRow) {
    throw new ImportError(
      `Row ${overlongRow.rowNumber} has text in a column that has no name. A separator inside a note may have split it. Fix that row or export the file again.`,
    );
  }
}

/** A spreadsheet that expects another delimiter loads each line into one cell, and saves it so. */
function checkRowsAreSplit({ columnNames, rows, delimiter }: CsvTable): void {
  const unsplitRow = rows.find(
    ({ cells }) =>
      cells.length === 1 && `${cells[0]}`.split(delimiter).length >= columnNames.length,
  );
  if (unsplitRow) {
    throw new ImportError(
      `Row ${unsplitRow.rowNumber} has all its values in one cell, which happens when a spreadsheet opens the file as one column. Use the original export.`,
    );
  }
}

/** An intact row can lack its last cell, but no more. */
function checkLastRowIsComplete({ columnNames, rows, endsWithLineBreak }: CsvTable): void {
  if (endsWithLineBreak) return;
  const shortRows = rows.filter(({ cells }) => cells.length < columnNames.length - 1);
  const lastRow = rows[rows.length - 1];
  // An earlier short row shows that the program that saved the file omits empty cells.
  if (lastRow && shortRows[0] === lastRow) {
    throw new ImportError(
      `Row ${lastRow.rowNumber} stops part of the way through, so the file seems to be cut short. Export it again.`,
    );
  }
}

/** An unclosed quote that a later one happens to close turns the rows between into one cell. */
function checkRowsAreNotMerged({ columnNames, rows, delimiter }: CsvTable): void {
  const datedRowPattern = new RegExp(
    `\\n[\\d./-]{8,10}${delimiter}(?! )(?:[^\\n${delimiter}]*${delimiter}){${columnNames.length - 2}}`,
  );
  const mergedRow = rows.find(({ cells }) => cells.some(cell => datedRowPattern.test(cell)));
  if (mergedRow) {
    throw new ImportError(
      `Row ${mergedRow.rowNumber} has other rows inside it, because a quotation mark is never closed. Fix that row or export the file again.`,
    );
  }
}

/** Throws `ImportError` for damage that leaves `table` valid CSV but would lose or move text. */
export function checkCsvIntegrity(table: CsvTable): void {
  checkColumns(table);
  checkRowsAreSplit(table);
  checkRowsAreNotMerged(table);
  checkLastRowIsComplete(table);
}
