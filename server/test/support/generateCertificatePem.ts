import { generateKeyPairSync, randomBytes } from 'node:crypto';
import forge from 'node-forge';

interface CertificateOptions {
  expiresAt: Date | string;
  validFrom?: Date | string;
  commonName?: string;
  /** The common name of another generated certificate. The default is `commonName`. */
  issuerName?: string;
  dnsName?: string;
  isCa?: boolean;
}

const DNS_NAME_TYPE = 2;

// Generating an RSA key is slow, so the certificates of one test file share it.
let sharedKeyPem: string | undefined;

function getPrivateKey(): forge.pki.rsa.PrivateKey {
  sharedKeyPem ??= generateKeyPairSync('rsa', { modulusLength: 2048 })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString();
  return forge.pki.privateKeyFromPem(sharedKeyPem);
}

/** It has a random serial number, so that no two are duplicates. */
function generateCertificate({
  expiresAt,
  validFrom = '2000-01-01T00:00:00Z',
  commonName = 'Example Root CA',
  issuerName = commonName,
  dnsName,
  isCa = true,
}: CertificateOptions): forge.pki.Certificate {
  const privateKey = getPrivateKey();
  const altNames = [{ type: DNS_NAME_TYPE, value: dnsName }];
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.setRsaPublicKey(privateKey.n, privateKey.e);
  certificate.serialNumber = `01${randomBytes(8).toString('hex')}`;
  certificate.validity.notBefore = new Date(validFrom);
  certificate.validity.notAfter = new Date(expiresAt);
  certificate.setSubject([{ name: 'commonName', value: commonName }]);
  certificate.setIssuer([{ name: 'commonName', value: issuerName }]);
  certificate.setExtensions([
    { name: 'basicConstraints', cA: isCa },
    ...(dnsName ? [{ name: 'subjectAltName', altNames }] : []),
  ]);
  certificate.sign(privateKey, forge.md.sha256.create());
  return certificate;
}

export function generateCertificatePem(options: CertificateOptions): string {
  return forge.pki.certificateToPem(generateCertificate(options));
}

export function generatePkcs12Base64(
  options: CertificateOptions,
  password: string,
): string {
  const certificate = generateCertificate({ ...options, isCa: false });
  const pfx = forge.pkcs12.toPkcs12Asn1(getPrivateKey(), certificate, password);
  return btoa(forge.asn1.toDer(pfx).getBytes());
}
