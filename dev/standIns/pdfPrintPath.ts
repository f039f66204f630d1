/** The path on the preview's own server that turns a `PdfRequest` into a PDF. */
export const PDF_PRINT_PATH = '/__print-pdf';
