const EXTENSION_MARKER = /#|,|ext\.?|x|分機|轉/i;

/** `02-2311-3040 #1214` becomes `tel:0223113040,,1214`. Each comma is a two-second pause. */
export function buildTelUrl(phoneNumber: string): string {
  const [number = '', ...extensionParts] = phoneNumber.normalize('NFKC').split(EXTENSION_MARKER);
  // A range such as `8662-8668` dials its first extension.
  const extension = /\d+/.exec(extensionParts.join(' '))?.[0];
  const digits = number.replace(/[^\d+]/g, '');
  return extension ? `tel:${digits},,${extension}` : `tel:${digits}`;
}

export function buildMailtoUrl(address: string): string {
  return `mailto:${encodeURIComponent(address.trim()).replace('%40', '@')}`;
}
