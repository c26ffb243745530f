import FileViewer from 'react-native-file-viewer';
import RNFS from 'react-native-fs';
import type {
  DownloadRequest,
  DownloadResult,
  FileDownloader,
} from '../services/FileDownloader';

// The cache directory is private, excluded from backups, and readable through the file viewer's provider.
const DOWNLOAD_DIRECTORY = `${RNFS.CachesDirectoryPath}/downloads`;

async function deletePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

function getContentType(headers: Record<string, string>): string | null {
  const header = Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-type',
  );
  return header?.[1] ?? null;
}

function downloadToPath(
  { url, headers, timeoutMs }: DownloadRequest,
  path: string,
): Promise<DownloadResult> {
  return new Promise((resolve, reject) => {
    let contentType: string | null = null;
    const download = RNFS.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      connectionTimeout: timeoutMs,
      readTimeout: timeoutMs,
      begin: response => {
        contentType = getContentType(response.headers);
      },
    });
    // On iPadOS, download.promise never settles after a failure that left resume data.
    const timer = setTimeout(() => {
      RNFS.stopDownload(download.jobId);
      reject(new Error(`Download timed out after ${timeoutMs} ms`));
    }, timeoutMs);
    download.promise
      .finally(() => clearTimeout(timer))
      .then(
        ({ statusCode }) => resolve({ statusCode, contentType, path }),
        reject,
      );
  });
}

export const fileDownloader: FileDownloader = {
  async downloadFile(request) {
    // The server chooses the name of a payload file.
    if (request.fileName.includes('/') || /^\.*$/.test(request.fileName)) {
      throw new Error(
        `fileName must be one path segment, got "${request.fileName}"`,
      );
    }
    const path = `${DOWNLOAD_DIRECTORY}/${request.fileName}`;
    await RNFS.mkdir(DOWNLOAD_DIRECTORY);
    // RNFS.downloadFile resolves on HTTP 4xx and 5xx, and leaves an earlier file intact.
    await deletePath(path);
    try {
      return await downloadToPath(request, path);
    } catch (error) {
      await deletePath(path);
      throw error;
    }
  },
  computeSha256: path => RNFS.hash(path, 'sha256'),
  readTextFile: path => RNFS.readFile(path, 'utf8'),
  openFile: path => FileViewer.open(path),
  deleteFile: deletePath,
  deleteAllFiles: () => deletePath(DOWNLOAD_DIRECTORY),
};
