import {
  createHmac,
  hash,
  randomBytes,
  type KeyObject,
  type X509Certificate,
} from 'node:crypto';
import forge from 'node-forge';
import { decodeDer, encodeDer } from '../der';
import type { Identity } from './decodePkcs12';

type Asn1 = forge.asn1.Asn1;

const { asn1, md, pkcs12, pki, util } = forge;
const { UNIVERSAL, CONTEXT_SPECIFIC } = asn1.Class;

const ITERATION_COUNT = 10_000;
const SALT_BYTES = 8;
const SHA1_BYTES = 20;
// RFC 7292, B.3: the ID byte that selects a MAC key.
const MAC_KEY_ID = 3;

function buildSequence(...values: Asn1[]): Asn1 {
  return asn1.create(UNIVERSAL, asn1.Type.SEQUENCE, true, values);
}

function buildSet(...values: Asn1[]): Asn1 {
  return asn1.create(UNIVERSAL, asn1.Type.SET, true, values);
}

function buildPrimitive(type: forge.asn1.Type, bytes: string): Asn1 {
  return asn1.create(UNIVERSAL, type, false, bytes);
}

function buildInteger(value: number): Asn1 {
  return buildPrimitive(asn1.Type.INTEGER, asn1.integerToDer(value).getBytes());
}

function buildOctetString(bytes: Buffer): Asn1 {
  return buildPrimitive(asn1.Type.OCTETSTRING, bytes.toString('binary'));
}

function buildOid(oidName: string): Asn1 {
  const der = asn1.oidToDer(pki.oids[oidName] as string);
  return buildPrimitive(asn1.Type.OID, der.getBytes());
}

/** ContentInfo, SafeBag and CertBag all have this structure. */
function buildTypedValue(
  oidName: string,
  value: Asn1,
  attributes?: Asn1,
): Asn1 {
  return buildSequence(
    buildOid(oidName),
    asn1.create(CONTEXT_SPECIFIC, 0, true, [value]),
    ...(attributes ? [attributes] : []),
  );
}

function buildDataContent(value: Asn1): Asn1 {
  return buildTypedValue('data', buildOctetString(encodeDer(value)));
}

function buildCertificateBag(
  { raw }: X509Certificate,
  attributes?: Asn1,
): Asn1 {
  const certBag = buildTypedValue('x509Certificate', buildOctetString(raw));
  return buildTypedValue('certBag', certBag, attributes);
}

function buildKeyBag(key: KeyObject, password: string, attributes: Asn1): Asn1 {
  const encryptedKey = pki.encryptPrivateKeyInfo(
    decodeDer(key.export({ type: 'pkcs8', format: 'der' })),
    password,
    { algorithm: '3des', count: ITERATION_COUNT },
  );
  return buildTypedValue('pkcs8ShroudedKeyBag', encryptedKey, attributes);
}

function buildMacData(authenticatedSafe: Asn1, password: string): Asn1 {
  const salt = randomBytes(SALT_BYTES);
  const key = pkcs12.generateKey(
    password,
    util.createBuffer(salt.toString('binary')),
    MAC_KEY_ID,
    ITERATION_COUNT,
    SHA1_BYTES,
    md.sha1.create(),
  );
  const mac = createHmac('sha1', Buffer.from(key.getBytes(), 'binary'))
    .update(encodeDer(authenticatedSafe))
    .digest();
  const algorithm = buildSequence(
    buildOid('sha1'),
    buildPrimitive(asn1.Type.NULL, ''),
  );
  return buildSequence(
    buildSequence(algorithm, buildOctetString(mac)),
    buildOctetString(salt),
    buildInteger(ITERATION_COUNT),
  );
}

/**
 * Writes 3DES with a SHA-1 MAC, because iPadOS 17 and Android 13 cannot read AES files.
 * node-forge's own `toPkcs12Asn1` takes only RSA keys and RSA chains.
 */
export function encodePkcs12(
  { privateKey, certificate, otherCertificates }: Identity,
  password: string,
): Buffer {
  const keyId = buildOctetString(hash('sha1', certificate.raw, 'buffer'));
  const attributes = buildSet(
    buildSequence(buildOid('localKeyId'), buildSet(keyId)),
  );
  const certificateBags = buildSequence(
    buildCertificateBag(certificate, attributes),
    ...otherCertificates.map(other => buildCertificateBag(other)),
  );
  const keyBags = buildSequence(buildKeyBag(privateKey, password, attributes));
  const authenticatedSafe = buildSequence(
    buildDataContent(certificateBags),
    buildDataContent(keyBags),
  );
  const version = buildInteger(3);
  return encodeDer(
    buildSequence(
      version,
      buildDataContent(authenticatedSafe),
      buildMacData(authenticatedSafe, password),
    ),
  );
}
