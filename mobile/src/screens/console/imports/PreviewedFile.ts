import type { ImportFile, ImportPreview } from '@tabard/contract';

/** A chosen file, and what importing it would do. */
export interface PreviewedFile {
  name: string;
  file: ImportFile;
  preview: ImportPreview;
}
