import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;

const PIXELS_PER_POINT = 2;

/** Returns one canvas for each page of the PDF at `uri`. */
export async function renderPdfPages(uri: string): Promise<HTMLCanvasElement[]> {
  const pdf = await getDocument(uri).promise;
  const canvases: HTMLCanvasElement[] = [];
  try {
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      canvas.style.cssText = 'display:block;width:100%;margin-bottom:12px';
      const canvasContext = canvas.getContext('2d');
      if (!canvasContext) throw new Error('The canvas has no 2D context');
      await page.render({ canvasContext, viewport }).promise;
      canvases.push(canvas);
    }
  } finally {
    await pdf.destroy();
  }
  return canvases;
}
