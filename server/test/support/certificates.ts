import { readFileSync } from 'node:fs';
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

export function readFixture(fileName) {
  return readFileSync(
    new URL(`../certificates/fixtures/${fileName}`, import.meta.url),
  );
}

export function postCertificate(adminClient, content, password) {
  return adminClient.post('/certificates', {
    name: 'Depot',
    content_base64: Buffer.from(content).toString('base64'),
    password,
  });
}

/** Returns the id of the certificate in a fixture file. */
export async function addFixture(adminClient, fileName) {
  const { id } = await getData(
    postCertificate(adminClient, readFixture(fileName), 'secret'),
  );
  return id;
}
