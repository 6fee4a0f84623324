import { createRequire } from 'node:module';
import { resolve } from 'node:path';

const FONT_MODULE = '@expo-google-fonts/noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf';

/** An A4 document whose default font has Chinese glyphs. */
export async function createPdfDocument(
  options: PDFKit.PDFDocumentOptions,
): Promise<PDFKit.PDFDocument> {
  const { default: PdfDocument } = await import('pdfkit');
  const font = createRequire(resolve('package.json')).resolve(FONT_MODULE);
  return new PdfDocument({ size: 'A4', font, ...options });
}
