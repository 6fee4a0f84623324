import type { ComponentType } from 'react';

export type CodeFormat = 'qr' | 'ean-13';
export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export interface CodeCameraProps {
  format: CodeFormat;
  isActive: boolean;
  /** Called for every frame that contains a code. */
  onCode: (text: string) => void;
  onError: () => void;
}

export interface ScanningServices {
  camera: {
    /** Does not prompt. */
    getPermission(): Promise<CameraPermission>;
    requestPermission(): Promise<CameraPermission>;
  };
  clipboard: { setText(text: string): Promise<void> };
  /** A camera preview that fills its parent. Mount it only after permission is granted. */
  CodeCamera: ComponentType<CodeCameraProps>;
}
