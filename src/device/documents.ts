export interface PickedPdf {
  /** A temporary file. Pass it to `MediaStore.save` to keep it. */
  uri: string;
  name: string;
  /** Null if the file's provider does not report it. */
  byteCount: number | null;
}

export interface PdfService {
  /** Lays out a self-contained HTML page on A4 paper and returns the PDF as base64. */
  renderHtml(html: string): Promise<string>;
  /** Opens a stored file in the system's viewer. `unavailable` means that the phone has none. */
  viewFile(uri: string, title: string): Promise<'opened' | 'unavailable'>;
  pickFile(): Promise<PickedPdf | 'cancelled'>;
}

export interface DocumentServices {
  pdf: PdfService;
}

export const PDF_MIME_TYPE = 'application/pdf';
export const A4_SIZE_POINTS = { width: 595, height: 842 };
