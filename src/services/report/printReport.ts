import type { ExportFile, PaperSize, PdfPrinter } from '../../platform';
import { buildReportHtml } from './reportHtml';
import type { ReportInput } from './reportInput';

/** The regions whose paper size is US Letter in the Unicode CLDR's measurement data. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(region: string): PaperSize {
  return LETTER_REGIONS.includes(region) ? 'Letter' : 'A4';
}

export function printReport(
  pdfPrinter: PdfPrinter,
  input: ReportInput,
  region: string,
): Promise<ExportFile> {
  return pdfPrinter.print({
    html: buildReportHtml(input),
    paperSize: getPaperSize(region),
    fileName: `evenday-report-${input.range.from}-to-${input.range.to}.pdf`,
  });
}
