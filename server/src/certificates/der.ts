import forge from 'node-forge';

export function decodeDer(der: Buffer): forge.asn1.Asn1 {
  return forge.asn1.fromDer(der.toString('binary'));
}

export function encodeDer(value: forge.asn1.Asn1): Buffer {
  return Buffer.from(forge.asn1.toDer(value).getBytes(), 'binary');
}

/** Empty for a missing or primitive `parent`. */
export function listChildren(parent?: forge.asn1.Asn1): forge.asn1.Asn1[] {
  return Array.isArray(parent?.value) ? parent.value : [];
}
