import type { CSSProperties, ReactNode } from 'react';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type {
  CameraPermission,
  CodeCameraProps,
  CodeFormat,
  ScanningServices,
} from '@/device/scanning';
import { getScene } from './scene';
import { showSystemToast } from './systemToast';

const ZXING_FORMATS = { qr: 'QRCode', 'ean-13': 'EAN13' } as const;
// Without this override the library downloads its binary from a CDN.
const ZXING_OPTIONS = { overrides: { locateFile: () => wasmUrl } };

const LABEL_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeItems: 'center',
  color: '#FFFFFF',
  font: '600 14px system-ui',
  cursor: 'pointer',
};
const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  cursor: 'pointer',
};

async function decodeImage(file: File, format: CodeFormat): Promise<string | undefined> {
  const { prepareZXingModule, readBarcodes } = await import('zxing-wasm/reader');
  prepareZXingModule(ZXING_OPTIONS);
  const [barcode] = await readBarcodes(file, { formats: [ZXING_FORMATS[format]] });
  return barcode?.text;
}

/** Decodes a selected image instead of camera frames. */
function CodeCamera({ format, isActive, onCode, onError }: CodeCameraProps): ReactNode {
  async function scanSelectedFile(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    if (!file) return;
    const text = await decodeImage(file, format);
    input.value = '';
    if (text) onCode(text);
    else showSystemToast('No code found in that picture');
  }

  return (
    <label style={LABEL_STYLE}>
      Choose a picture
      <input
        type="file"
        accept="image/*"
        disabled={!isActive}
        style={INPUT_STYLE}
        onChange={event => void scanSelectedFile(event.target).catch(onError)}
      />
    </label>
  );
}

function getPermission(): Promise<CameraPermission> {
  return Promise.resolve(getScene('permission') === 'denied' ? 'denied' : 'granted');
}

export const scanningServices: ScanningServices = {
  camera: { getPermission, requestPermission: getPermission },
  clipboard: { setText: text => navigator.clipboard.writeText(text) },
  CodeCamera,
};
