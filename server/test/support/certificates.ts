import { addMilliseconds, DAY_MS } from '../../src/time';
import { generateCertificatePem } from './generateCertificatePem';
import { getData } from './TestClient';

/** Adds a CA certificate that is valid for a year. X.509 truncates `expiresAt` to whole seconds. */
export function createCertificate(
  adminClient,
  { name = 'Company CA', ...options } = {},
) {
  const pem = generateCertificatePem({
    expiresAt: addMilliseconds(adminClient.server.clock.now(), 365 * DAY_MS),
    ...options,
  });
  return getData(
    adminClient.post('/certificates', {
      name,
      content_base64: Buffer.from(pem).toString('base64'),
    }),
  );
}
