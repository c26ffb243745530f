import { generateKeyPairSync } from 'node:crypto';
import forge from 'node-forge';
import { addMilliseconds, DAY_MS } from '../../src/time';
import { getData } from './TestClient';

// Generating an RSA key is slow, so the certificates of one test file share it.
let keyPair;

export function generateCertificatePem({
  expiresAt,
  commonName = 'Example Root CA',
  isCa = true,
}) {
  keyPair ??= generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const name = [{ name: 'commonName', value: commonName }];
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(keyPair.publicKey);
  certificate.serialNumber = '01';
  certificate.validity.notBefore = new Date('2000-01-01T00:00:00Z');
  certificate.validity.notAfter = new Date(expiresAt);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([{ name: 'basicConstraints', cA: isCa }]);
  certificate.sign(
    forge.pki.privateKeyFromPem(keyPair.privateKey),
    forge.md.sha256.create(),
  );
  return forge.pki.certificateToPem(certificate);
}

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
