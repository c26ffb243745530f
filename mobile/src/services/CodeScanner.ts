export type ScannerFailure =
  'permission_denied' | 'no_camera' | 'not_full_screen';

/** A camera view that fills its parent and asks for permission when it mounts. */
export interface CodeScannerProps {
  /** Also reads the barcodes of asset labels. Otherwise only QR codes are read. */
  acceptsBarcodes?: boolean;
  /** Called repeatedly while a code is in view. */
  onCodeScanned(text: string): void;
  onUnavailable(failure: ScannerFailure): void;
}
