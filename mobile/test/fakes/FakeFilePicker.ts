import {
  assertFileSize,
  type FilePicker,
  type PickedFile,
} from '../../src/services/FilePicker';

export class FakeFilePicker implements FilePicker {
  /** What the user chooses. Null cancels the picker. */
  file: { name: string; content: string | Uint8Array } | null = null;

  async pickFile(maxBytes: number): Promise<PickedFile | null> {
    if (this.file === null) {
      return null;
    }
    const { name, content } = this.file;
    const bytes =
      typeof content === 'string' ? new TextEncoder().encode(content) : content;
    assertFileSize(name, bytes.length, maxBytes);
    return {
      name,
      sizeBytes: bytes.length,
      contentBase64: btoa(
        Array.from(bytes, byte => String.fromCharCode(byte)).join(''),
      ),
    };
  }
}
