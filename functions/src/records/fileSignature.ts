const SIGNATURE_BY_MIME_TYPE = {
  'application/pdf': Buffer.from('%PDF-'),
  'image/jpeg': Buffer.from([0xff, 0xd8, 0xff]),
};
/** A JSP can emit blank lines before a PDF; readers accept a header within the first 1,024 bytes. */
const MAX_PDF_HEADER_OFFSET = 1024;

export function hasFileSignature(
  bytes: Buffer,
  mimeType: keyof typeof SIGNATURE_BY_MIME_TYPE,
): boolean {
  const offset = bytes.subarray(0, MAX_PDF_HEADER_OFFSET).indexOf(SIGNATURE_BY_MIME_TYPE[mimeType]);
  return mimeType === 'application/pdf' ? offset >= 0 : offset === 0;
}
