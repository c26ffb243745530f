import FileViewer from 'react-native-file-viewer';
import RNFS from 'react-native-fs';
import { fileDownloader } from '../../src/native/fileDownloader';

const mockPaths = new Set();

jest.mock('react-native-file-viewer', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
  hash: jest.fn(),
  readFile: jest.fn(),
  mkdir: async path => mockPaths.add(path),
  exists: async path => mockPaths.has(path),
  async unlink(path) {
    if (!mockPaths.delete(path)) {
      throw new Error('File does not exist');
    }
  },
}));

const PATH = '/cache/downloads/wifi.json';
const REQUEST = {
  url: 'https://mdm.example.com/payloads/1/file',
  headers: { Authorization: 'Bearer token' },
  fileName: 'wifi.json',
  timeoutMs: 30_000,
};

function mockDownload(respond) {
  RNFS.downloadFile.mockImplementation(options => ({
    jobId: 7,
    promise: respond(options),
  }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockPaths.clear();
});

describe('downloadFile', () => {
  it('requests the URL with the headers', async () => {
    mockDownload(async () => ({ statusCode: 200 }));

    await fileDownloader.downloadFile(REQUEST);

    expect(RNFS.downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fromUrl: REQUEST.url,
        headers: REQUEST.headers,
        toFile: PATH,
      }),
    );
  });

  it.each(['Content-Type', 'content-type'])(
    'returns the %s header',
    async headerName => {
      mockDownload(async ({ begin }) => {
        begin({ headers: { [headerName]: 'text/html' } });
        return { statusCode: 200 };
      });

      const result = await fileDownloader.downloadFile(REQUEST);

      expect(result).toEqual({
        statusCode: 200,
        contentType: 'text/html',
        path: PATH,
      });
    },
  );

  it.each([401, 404, 500])('resolves with status %i', async statusCode => {
    mockDownload(async () => ({ statusCode }));

    const result = await fileDownloader.downloadFile(REQUEST);

    expect(result).toMatchObject({ statusCode, contentType: null });
  });

  it('deletes an existing file at the same path on a 404', async () => {
    mockPaths.add(PATH);
    mockDownload(async () => ({ statusCode: 404 }));

    await fileDownloader.downloadFile(REQUEST);

    expect(mockPaths).not.toContain(PATH);
  });

  it('deletes the partial file after a network error', async () => {
    mockDownload(async ({ toFile }) => {
      mockPaths.add(toFile);
      throw new Error('Connection reset');
    });

    await expect(fileDownloader.downloadFile(REQUEST)).rejects.toThrow(
      'Connection reset',
    );

    expect(mockPaths).not.toContain(PATH);
  });

  it('aborts a download that never settles', async () => {
    mockDownload(() => new Promise(() => {}));

    const failure = fileDownloader.downloadFile(REQUEST).catch(error => error);
    await jest.advanceTimersByTimeAsync(REQUEST.timeoutMs);

    expect(await failure).toEqual(
      new Error('Download timed out after 30000 ms'),
    );
    expect(RNFS.stopDownload).toHaveBeenCalledWith(7);
  });

  it('does not abort a download that finished in time', async () => {
    mockDownload(async () => ({ statusCode: 200 }));

    await fileDownloader.downloadFile(REQUEST);
    await jest.advanceTimersByTimeAsync(REQUEST.timeoutMs);

    expect(RNFS.stopDownload).not.toHaveBeenCalled();
  });

  it.each(['../wifi.json', '..', ''])(
    'rejects the file name %p',
    async fileName => {
      await expect(
        fileDownloader.downloadFile({ ...REQUEST, fileName }),
      ).rejects.toThrow('one path segment');
    },
  );
});

it('hashes a file with SHA-256', async () => {
  await fileDownloader.computeSha256(PATH);

  expect(RNFS.hash).toHaveBeenCalledWith(PATH, 'sha256');
});

it('reads a text file as UTF-8', async () => {
  await fileDownloader.readTextFile(PATH);

  expect(RNFS.readFile).toHaveBeenCalledWith(PATH, 'utf8');
});

it('rejects when no app can open the file', async () => {
  FileViewer.open.mockRejectedValue(
    new Error('No app associated with this mime type'),
  );

  await expect(fileDownloader.openFile(PATH)).rejects.toThrow(
    'No app associated',
  );
});

it('succeeds in deleting a file that does not exist', async () => {
  await expect(fileDownloader.deleteFile(PATH)).resolves.toBeUndefined();
});

it('deletes the download directory and nothing else in the cache', async () => {
  mockPaths.add('/cache/downloads').add('/cache/images');

  await fileDownloader.deleteAllFiles();

  expect([...mockPaths]).toEqual(['/cache/images']);
});
