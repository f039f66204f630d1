import { json } from 'node:stream/consumers';

import { chromium } from '@playwright/test';
import type { Connect, Plugin } from 'vite';
import { z } from 'zod';

import { PDF_MARGIN_POINTS } from '../../src/platform/files';
import { findChromium } from '../findChromium';
import { PDF_PRINT_PATH } from './pdfPrintPath';

const requestSchema = z.object({ html: z.string(), paperSize: z.enum(['A4', 'Letter']) });

const POINTS_PER_INCH = 72;

/** Prints with scripts disabled and every request aborted, so `html` reaches nothing. */
async function printPdf({ html, paperSize }: z.infer<typeof requestSchema>): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**/*', route => route.abort());
    await page.setContent(html);
    const margin = `${PDF_MARGIN_POINTS / POINTS_PER_INCH}in`;
    return await page.pdf({
      format: paperSize,
      printBackground: true,
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    });
  } finally {
    await browser.close();
  }
}

const handlePrintRequest: Connect.NextHandleFunction = async (request, response, next) => {
  // Requiring JSON forces a preflight, which keeps other websites from posting here.
  if (request.method !== 'POST' || request.headers['content-type'] !== 'application/json') {
    response.writeHead(400).end('Expected a POST request with Content-Type application/json');
    return;
  }
  try {
    const content = await printPdf(requestSchema.parse(await json(request)));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(content);
  } catch (error) {
    next(error);
  }
};

/** Serves the preview's `PdfPrinter`, in the dev server and in `vite preview`. */
export function pdfPrintPlugin(): Plugin {
  function addMiddleware({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use(PDF_PRINT_PATH, handlePrintRequest);
  }
  return {
    name: 'pdf-print',
    // The import is lazy: discovering it later would make the dev server reload the page.
    config: () => ({ optimizeDeps: { include: ['pdfjs-dist'] } }),
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
