import type { FileDownloader } from '@tabard/mobile/src/services/FileDownloader';
import axios from 'axios';
import { recordHandOff } from '../tablet/handOffs';
import { getSettings } from '../tablet/settings';

const filesByPath = new Map<string, File>();

function getFile(path: string): File {
  const file = filesByPath.get(path);
  if (!file) {
    throw new Error(`No file exists at path ${path}`);
  }
  return file;
}

function saveAsBrowserDownload(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const fileDownloader: FileDownloader = {
  async downloadFile({ url, headers, fileName, timeoutMs }) {
    const { status, data } = await axios.get<Blob>(url, {
      headers,
      timeout: timeoutMs,
      responseType: 'blob',
      validateStatus: null,
    });
    const content = getSettings().isDownloadCorrupted
      ? data.slice(0, -1)
      : data;
    const path = `/downloads/${fileName}`;
    filesByPath.set(path, new File([content], fileName));
    return { statusCode: status, contentType: data.type || null, path };
  },
  async computeSha256(path) {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await getFile(path).arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  },
  async readTextFile(path) {
    return getFile(path).text();
  },
  async openFile(path) {
    const file = getFile(path);
    recordHandOff('Open file', file.name);
    if (file.name.endsWith('.csv')) {
      saveAsBrowserDownload(file);
    }
  },
  async deleteFile(path) {
    filesByPath.delete(path);
  },
  async deleteAllFiles() {
    filesByPath.clear();
  },
};
