import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import {
  assertFileSize,
  FilePickerError,
  type FilePicker,
  type PickedFile,
} from '../services/FilePicker';
import { logError } from '../utils/logError';

// `localUri` is percent-encoded and react-native-fs does not decode it, so the copy gets an ASCII name.
const COPY_NAME = 'picked-file';

/** Returns the URI of the copy, which is the only file in a new cache directory. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

async function pickAndReadFile(maxBytes: number): Promise<PickedFile> {
  const [pickedFile] = await pick();
  const name = pickedFile.name ?? 'The file';
  if (pickedFile.size !== null) {
    assertFileSize(name, pickedFile.size, maxBytes);
  }
  const copyUri = await copyToCache(pickedFile.uri);
  try {
    // An Android document provider can omit `size`.
    const { size: sizeBytes } = await RNFS.stat(copyUri);
    assertFileSize(name, sizeBytes, maxBytes);
    const contentBase64 = await RNFS.readFile(copyUri, 'base64');
    return { name, sizeBytes, contentBase64 };
  } finally {
    await RNFS.unlink(copyUri.slice(0, -COPY_NAME.length));
  }
}

export const filePicker: FilePicker = {
  async pickFile(maxBytes) {
    try {
      return await pickAndReadFile(maxBytes);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      if (error instanceof FilePickerError) {
        throw error;
      }
      logError(error);
      throw new FilePickerError(
        'The file could not be read. Save it on this tablet and choose it again.',
      );
    }
  },
};
