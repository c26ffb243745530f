import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';
import forge from 'node-forge';
import { createInvalidInputError } from '../../http/ApiError';

const { asn1, pkcs12, pki } = forge;

function encodeDer(value: forge.asn1.Asn1): Buffer {
  return Buffer.from(asn1.toDer(value).getBytes(), 'binary');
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

/**
 * An AES file derives its MAC from the password as UTF-16 and its keys from the password as UTF-8.
 * node-forge uses one form for both, so a non-ASCII password needs a second pass without the MAC.
 */
function decryptWithUtf8Password(
  pfx: forge.asn1.Asn1,
  password: string,
): forge.pkcs12.Pkcs12Pfx {
  const pfxWithoutMac = { ...pfx, value: pfx.value.slice(0, 2) };
  return pkcs12.pkcs12FromAsn1(pfxWithoutMac, forge.util.encodeUtf8(password));
}

function decryptPkcs12(
  content: Buffer,
  password: string,
): forge.pkcs12.Pkcs12Pfx {
  const pfx = asn1.fromDer(content.toString('binary'));
  try {
    return pkcs12.pkcs12FromAsn1(pfx, password);
  } catch (error) {
    if (isWrongPasswordError(error)) {
      throw createInvalidInputError({
        password:
          password === ''
            ? "Enter this file's password"
            : 'Wrong password for this file',
      });
    }
    return decryptWithUtf8Password(pfx, password);
  }
}

/** Returns the certificate that belongs to the file's private key, wherever it is in the chain. */
export function decodePkcs12(
  content: Buffer,
  password: string,
): X509Certificate {
  const bags = decryptPkcs12(content, password).safeContents.flatMap(
    ({ safeBags }) => safeBags,
  );
  const keys = bags
    .filter(bag => bag.type !== pki.oids.certBag)
    .map(readKeyBag);
  const certificate = bags
    .filter(bag => bag.type === pki.oids.certBag)
    .map(readCertificateBag)
    .find(candidate => keys.some(key => candidate.checkPrivateKey(key)));
  if (!certificate || keys.length > 1) {
    throw createInvalidInputError({
      content_base64:
        'A PKCS#12 file must hold one private key and its certificate',
    });
  }
  return certificate;
}
