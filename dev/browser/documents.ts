import {
  A4_SIZE_POINTS,
  PDF_MIME_TYPE,
  type DocumentServices,
  type PdfService,
} from '@/device/documents';

const PAGE_MARGIN_POINTS = 36;
const CONTENT_WIDTH_PIXELS = 698;

/** Returns a JPEG data URL of the page. */
async function rasterizeHtml(html: string): Promise<string> {
  const { toJpeg } = await import('html-to-image');
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
  frame.style.cssText = `position: fixed; right: 100%; width: ${CONTENT_WIDTH_PIXELS}px`;
  await new Promise(resolve => document.body.appendChild(frame).addEventListener('load', resolve));
  try {
    const body = frame.contentDocument?.body;
    if (!body) throw new Error('The iframe has no document');
    return await toJpeg(body, { pixelRatio: 2, backgroundColor: 'white', skipFonts: true });
  } finally {
    frame.remove();
  }
}

const pdf: PdfService = {
  // A page cannot print to a file, so this PDF is one long page that holds a picture.
  async renderHtml(html) {
    const { PDFDocument } = await import('pdf-lib');
    const pdfDocument = await PDFDocument.create();
    const image = await pdfDocument.embedJpg(await rasterizeHtml(html));
    const size = image.scale((A4_SIZE_POINTS.width - 2 * PAGE_MARGIN_POINTS) / image.width);
    pdfDocument
      .addPage([A4_SIZE_POINTS.width, size.height + 2 * PAGE_MARGIN_POINTS])
      .drawImage(image, { ...size, x: PAGE_MARGIN_POINTS, y: PAGE_MARGIN_POINTS });
    return pdfDocument.saveAsBase64();
  },

  viewFile: uri => Promise.resolve(window.open(uri) ? 'opened' : 'unavailable'),

  pickFile() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: PDF_MIME_TYPE,
    });
    return new Promise(resolve => {
      input.oncancel = () => resolve('cancelled');
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size }
            : 'cancelled',
        );
      };
      input.click();
    });
  },
};

export const documentServices: DocumentServices = { pdf };
