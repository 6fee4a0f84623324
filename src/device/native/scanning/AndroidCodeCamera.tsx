import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { CodeCameraProps, CodeFormat } from '@/device/scanning';

const BARCODE_FORMATS: Record<CodeFormat, TargetBarcodeFormat[]> = {
  qr: ['qr-code'],
  'ean-13': ['ean-13'],
};

export function AndroidCodeCamera({
  format,
  isActive,
  onCode,
  onError,
}: CodeCameraProps): ReactNode {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS[format],
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) onCode(barcode.rawValue);
    },
    onError,
  });
  return (
    <Camera
      device="back"
      // The default SurfaceView cannot be clipped to the parent's rounded corners.
      implementationMode="compatible"
      isActive={isActive}
      outputs={[output]}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
