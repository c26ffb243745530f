export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  timeoutMs: number;
}

export interface DownloadResult {
  statusCode: number;
  contentType: string | null;
  /** Holds the response body only when `statusCode` is 200. */
  path: string;
}

/** Files in the app's private download directory. */
export interface FileDownloader {
  /** Resolves on any HTTP status. Rejects on a network error or after `timeoutMs`. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  /** Returns lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  readTextFile(path: string): Promise<string>;
  /** Hands the file to the system's viewer or installer. Rejects when no app accepts it. */
  openFile(path: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
