import { BYTES_PER_MEGABYTE } from '@tabard/contract';
import { UserFacingError } from '../utils/getErrorMessage';

const BYTES_PER_KILOBYTE = 1000;

export interface PickedFile {
  name: string;
  sizeBytes: number;
  contentBase64: string;
}

/** The system's document picker, for one file of any type. */
export interface FilePicker {
  /**
   * Resolves to null when the user cancels. Rejects with `FilePickerError` for a file that is
   * unreadable, empty or larger than `maxBytes`. The size is checked before the file is read.
   */
  pickFile(maxBytes: number): Promise<PickedFile | null>;
}

export class FilePickerError extends UserFacingError {}

export function assertFileSize(
  name: string,
  sizeBytes: number,
  maxBytes: number,
): void {
  if (sizeBytes === 0) {
    throw new FilePickerError(`${name} is empty.`);
  }
  if (sizeBytes > maxBytes) {
    const limit =
      maxBytes < BYTES_PER_MEGABYTE
        ? `${Math.floor(maxBytes / BYTES_PER_KILOBYTE)} kB`
        : `${Math.floor(maxBytes / BYTES_PER_MEGABYTE)} MB`;
    throw new FilePickerError(
      `${name} is too large. Choose a file of at most ${limit}.`,
    );
  }
}
