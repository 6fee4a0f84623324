import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, isScannedCode, useObjectOutput } from 'react-native-vision-camera';
import type { CodeCameraProps } from '@/device/scanning';

export function IosCodeCamera({ format, isActive, onCode, onError }: CodeCameraProps): ReactNode {
  // The library recreates the output whenever `types` changes identity.
  const types = useMemo(() => [format], [format]);
  const output = useObjectOutput({
    types,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) onCode(text);
    },
  });
  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[output]}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
