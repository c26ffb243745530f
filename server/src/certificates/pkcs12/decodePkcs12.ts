import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';
import forge from 'node-forge';
import { createInvalidInputError } from '../../http/ApiError';
import { decodeDer, encodeDer } from '../der';

const { pkcs12, pki } = forge;

export interface Identity {
  privateKey: KeyObject;
  certificate: X509Certificate;
  otherCertificates: X509Certificate[];
}

// node-forge decodes only RSA into `cert` and `key`. It leaves other algorithms in `asn1`.
function readCertificateBag(bag: forge.pkcs12.Bag): X509Certificate {
  return new X509Certificate(
    encodeDer(bag.cert ? pki.certificateToAsn1(bag.cert) : bag.asn1),
  );
}

function readKeyBag(bag: forge.pkcs12.Bag): KeyObject {
  return bag.key
    ? createPrivateKey(pki.privateKeyToPem(bag.key))
    : createPrivateKey({
        key: encodeDer(bag.asn1),
        format: 'der',
        type: 'pkcs8',
      });
}

// node-forge has no error codes.
function isWrongPasswordError(error: unknown): boolean {
  return (
    error instanceof Error &&
    error.message.includes('MAC could not be verified')
  );
}

function decryptBags(content: Buffer, password: string): forge.pkcs12.Bag[] {
  try {
    return pkcs12
      .pkcs12FromAsn1(decodeDer(content), password)
      .safeContents.flatMap(({ safeBags }) => safeBags);
  } catch (error) {
    if (!isWrongPasswordError(error)) {
      throw error;
    }
    throw createInvalidInputError({
      password:
        password === ''
          ? "Enter this file's password"
          : 'Wrong password for this file',
    });
  }
}

/** Finds the certificate that belongs to the file's private key, wherever it is in the chain. */
export function decodePkcs12(content: Buffer, password: string): Identity {
  const bags = decryptBags(content, password);
  const certificates = bags
    .filter(bag => bag.type === pki.oids.certBag)
    .map(readCertificateBag);
  const [privateKey, ...otherKeys] = bags
    .filter(bag => bag.type !== pki.oids.certBag)
    .map(readKeyBag);
  const certificate =
    privateKey &&
    certificates.find(candidate => candidate.checkPrivateKey(privateKey));
  if (!certificate || otherKeys.length > 0) {
    throw createInvalidInputError({
      content_base64:
        'A PKCS#12 file must hold one private key and its certificate',
    });
  }
  return {
    privateKey,
    certificate,
    otherCertificates: certificates.filter(
      ({ raw }) => !raw.equals(certificate.raw),
    ),
  };
}
