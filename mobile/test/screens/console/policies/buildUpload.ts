import type { Certificate } from '@tabard/contract';

/** The response of `POST /certificates`. */
export function buildUpload(certificates: Certificate[], isNew = true) {
  return {
    ...certificates[0],
    certificates: certificates.map(certificate => ({
      ...certificate,
      is_new: isNew,
    })),
  };
}
