export type ScannerFailure = 'permission_denied' | 'no_camera';

/** A camera view that fills its parent and asks for permission when it mounts. */
export interface CodeScannerProps {
  /** Called repeatedly while a QR code is in view. */
  onCodeScanned(text: string): void;
  onUnavailable(failure: ScannerFailure): void;
}
