import { getData } from '../support/TestClient';

/** `content` is the file's bytes, or its lines. */
export function buildImportBody(kind, content, options = {}) {
  const bytes = Array.isArray(content)
    ? Buffer.from(content.join('\r\n'))
    : content;
  return { kind, content_base64: bytes.toString('base64'), ...options };
}

export function previewImport(adminClient, kind, content, options) {
  return getData(
    adminClient.post(
      '/imports/preview',
      buildImportBody(kind, content, options),
    ),
  );
}

export function applyImport(adminClient, kind, content, options) {
  return getData(
    adminClient.post('/imports', buildImportBody(kind, content, options)),
  );
}
