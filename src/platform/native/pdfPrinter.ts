import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

import { PDF_MARGIN_POINTS, type PdfPrinter } from '../files';
import { createExportFile } from './exportFiles';
import { SerialQueue } from '../serialQueue';

const PAGE_SIZES_IN_POINTS = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

// eslint-disable-next-line no-restricted-syntax -- Paper is white in every theme; iOS defaults to beige.
const PAPER_COLOR = '#FFFFFF';

/** The library applies `padding` only on iOS. Android takes its margins from the document. */
const ANDROID_PAGE_STYLE = `<style>@page { margin: ${PDF_MARGIN_POINTS}pt; }</style>`;

/** The library converts one document at a time. */
const queue = new SerialQueue();

export const pdfPrinter: PdfPrinter = {
  print: ({ html, paperSize, fileName }) =>
    queue.run(() =>
      createExportFile({ name: fileName, mimeType: 'application/pdf' }, async path => {
        const { filePath } = await generatePDF({
          html: Platform.OS === 'android' ? html + ANDROID_PAGE_STYLE : html,
          ...PAGE_SIZES_IN_POINTS[paperSize],
          padding: PDF_MARGIN_POINTS,
          bgColor: PAPER_COLOR,
          shouldPrintBackgrounds: true,
        });
        await RNFS.moveFile(filePath, path);
      }),
    ),
};
