import { servePreviewBuild } from '../../stack/servePreviewBuild';

/** Playwright calls the returned function after the last test. */
export default async function setUpTestRun(): Promise<() => Promise<void>> {
  const preview = await servePreviewBuild();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
