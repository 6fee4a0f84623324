export function getBase64ByteCount(base64: string): number {
  const paddingLength = base64.slice(-2).split('=').length - 1;
  return Math.floor((base64.length * 3) / 4) - paddingLength;
}

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000 ? `${kilobytes} kB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}
