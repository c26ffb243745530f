import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const MOBILE_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../mobile',
);

export async function writeMobileFile(
  relativePath: string,
  content: string | Buffer,
): Promise<void> {
  const filePath = path.join(MOBILE_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}
