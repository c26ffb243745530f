import { keepLocalCopy, pick } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import { filePicker } from '../../src/native/filePicker';
import { silenceWarnings } from '../support/silenceWarnings';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  stat: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
}));

const DOCUMENT = { uri: 'content://documents/7', name: 'Süd.csv', size: 3 };

silenceWarnings();

beforeEach(() => {
  jest.clearAllMocks();
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/1f0c/picked-file' },
  ]);
  RNFS.stat.mockResolvedValue({ size: 3 });
  RNFS.readFile.mockResolvedValue('YSxi');
});

it('returns the name, the size and the content', async () => {
  expect(await filePicker.pickFile(3)).toEqual({
    name: 'Süd.csv',
    sizeBytes: 3,
    contentBase64: 'YSxi',
  });
});

it('deletes the directory of the cached copy', async () => {
  await filePicker.pickFile(1000);

  expect(RNFS.unlink).toHaveBeenCalledWith('file:///cache/1f0c/');
});

it('returns null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFile(1000)).toBeNull();
});

it('refuses a file above maxBytes without copying it', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: 150_001 }]);

  await expect(filePicker.pickFile(150_000)).rejects.toThrow(
    'Süd.csv is too large. Choose a file of at most 150 kB.',
  );
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('refuses a large file of unreported size without reading it', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: null }]);
  RNFS.stat.mockResolvedValue({ size: 20_000_001 });

  await expect(filePicker.pickFile(20_000_000)).rejects.toThrow('20 MB');
  expect(RNFS.readFile).not.toHaveBeenCalled();
});

it('refuses an empty file', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: 0 }]);

  await expect(filePicker.pickFile(1000)).rejects.toThrow('Süd.csv is empty.');
});

it('rejects when keepLocalCopy resolves with an error', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Offline' }]);

  await expect(filePicker.pickFile(1000)).rejects.toThrow('could not be read');
});
