import type { ComponentType } from 'react';

export interface FileDescription {
  /** A file name with its extension, as the recipient sees it. */
  name: string;
  mimeType: string;
}

export interface ExportFile extends FileDescription {
  uri: string;
}

/** Temporary files for the share sheet. Writing a name again replaces that file. */
export interface ExportFiles {
  /** Writes `text` as UTF-8. */
  writeText(description: FileDescription, text: string): Promise<ExportFile>;
  /** Rejects, and stores nothing, unless `url` answers with status 200. */
  download(description: FileDescription, url: string): Promise<ExportFile>;
  /** Copies a local file, such as one from `RecordingFiles.getUri`. */
  copy(description: FileDescription, sourceUri: string): Promise<ExportFile>;
  remove(file: ExportFile): Promise<void>;
  clear(): Promise<void>;
}

/**
 * Opens the share sheet, and resolves once the files can be removed. True means that they were
 * shared. False does not mean that they were not: most Android apps report a share as dismissed.
 */
export type ShareFiles = (files: ExportFile[]) => Promise<boolean>;

export type PaperSize = 'A4' | 'Letter';

export interface PdfRequest {
  /** A self-contained document with no `@page` rule: the printer sets page size and margins. */
  html: string;
  paperSize: PaperSize;
  /** Ends in `.pdf`. */
  fileName: string;
}

export const PDF_MARGIN_POINTS = 36;

export interface PdfPrinter {
  /** The result is an export file: `ExportFiles.remove` and `clear` delete it. */
  print(request: PdfRequest): Promise<ExportFile>;
}

export interface PdfViewProps {
  uri: string;
  accessibilityLabel: string;
  onLoad(pageCount: number): void;
  onError(): void;
}

/** Fills its parent with the scrollable pages, on a transparent background. */
export type PdfView = ComponentType<PdfViewProps>;

export interface PickedDocument {
  name: string;
  /** Null if the document's provider does not report it. */
  sizeBytes: number | null;
  /** Call once. Decodes UTF-8; other encodings reject, or yield U+FFFD or NUL characters. */
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Returns null if the user cancelled. */
  pickDocument(): Promise<PickedDocument | null>;
}
