import { generateKeyPairSync } from 'node:crypto';
import forge from 'node-forge';

interface CertificateOptions {
  expiresAt: Date | string;
  commonName?: string;
  isCa?: boolean;
}

// Generating an RSA key is slow, so the certificates of one test file share it.
let keyPair: { publicKey: string; privateKey: string } | undefined;

export function generateCertificatePem({
  expiresAt,
  commonName = 'Example Root CA',
  isCa = true,
}: CertificateOptions): string {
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
