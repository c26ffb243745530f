import { execFile } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';
import { createInvalidInputError } from '../../http/ApiError';
import { SOURCE_DIRECTORY } from '../../sourceDirectory';

const PROCESS_PATH = fileURLToPath(
  new URL('certificates/pkcs12/main.ts', SOURCE_DIRECTORY),
);
const PROCESS_TIMEOUT_MS = 30_000;
const MAX_PROCESS_COUNT = 2;

const limitProcessCount = pLimit(MAX_PROCESS_COUNT);

export interface Pkcs12Request {
  contentBase64: string;
  password: string;
}

export type Pkcs12Result =
  | { certificatePem: string; contentBase64: string }
  | { fieldErrors: Record<string, string> };

const TIMEOUT_RESULT: Pkcs12Result = {
  fieldErrors: {
    content_base64:
      'This file takes too long to open. Export it again with at most 100,000 iterations.',
  },
};

/** The request goes through standard input, because other users can read a process's arguments. */
function runProcess(
  request: Pkcs12Request,
  timeoutMs: number,
): Promise<Pkcs12Result> {
  return new Promise((resolve, reject) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', PROCESS_PATH],
      { cwd: SOURCE_DIRECTORY, timeout: timeoutMs, killSignal: 'SIGKILL' },
      (error, stdout) => {
        if (error?.killed) {
          resolve(TIMEOUT_RESULT);
        } else if (error) {
          reject(error);
        } else {
          resolve(JSON.parse(stdout) as Pkcs12Result);
        }
      },
    );
    child.stdin?.on('error', reject).end(JSON.stringify(request));
  });
}

/**
 * Returns the file's certificate, and the file in the format that tablets read. It runs in a child
 * process, because key derivation is synchronous and takes as many iterations as the file asks for.
 */
export async function convertPkcs12(
  content: Buffer,
  password: string,
  timeoutMs: number = PROCESS_TIMEOUT_MS,
): Promise<{ certificate: X509Certificate; content: Buffer }> {
  const request = { contentBase64: content.toString('base64'), password };
  const result = await limitProcessCount(() => runProcess(request, timeoutMs));
  if ('fieldErrors' in result) {
    throw createInvalidInputError(result.fieldErrors);
  }
  return {
    certificate: new X509Certificate(result.certificatePem),
    content: Buffer.from(result.contentBase64, 'base64'),
  };
}
