import type {
  DownloadRequest,
  DownloadResult,
  FileDownloader,
} from '../../src/services/FileDownloader';

export interface FileResponse {
  statusCode: number;
  contentType: string | null;
  content: string;
}

interface FileBackend {
  fetchFile(request: DownloadRequest): Promise<FileResponse>;
  computeSha256(content: string): string;
}

export class FakeFileDownloader implements FileDownloader {
  /** Content by path. */
  readonly files = new Map<string, string>();
  readonly openedPaths: string[] = [];
  private readonly backend: FileBackend;

  constructor(backend: FileBackend) {
    this.backend = backend;
  }

  async downloadFile(request: DownloadRequest): Promise<DownloadResult> {
    const { statusCode, contentType, content } =
      await this.backend.fetchFile(request);
    const path = `/downloads/${request.fileName}`;
    if (statusCode === 200) {
      this.files.set(path, content);
    }
    return { statusCode, contentType, path };
  }

  async computeSha256(path: string): Promise<string> {
    return this.backend.computeSha256(this.getContent(path));
  }

  async readTextFile(path: string): Promise<string> {
    return this.getContent(path);
  }

  async openFile(path: string): Promise<void> {
    this.getContent(path);
    this.openedPaths.push(path);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async deleteAllFiles(): Promise<void> {
    this.files.clear();
  }

  private getContent(path: string): string {
    const content = this.files.get(path);
    if (content === undefined) {
      throw new Error(`ENOENT: no such file ${path}`);
    }
    return content;
  }
}
