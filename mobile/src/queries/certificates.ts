import {
  MAX_PAGE_SIZE,
  type Certificate,
  type CertificateUpload,
  type NewCertificate,
  type ReplacementResult,
} from '@tabard/contract';
import {
  deleteCertificate,
  listCertificates,
  replaceCertificate,
  uploadCertificates,
} from '../api/certificates';
import { useApi } from '../context/SessionContext';
import { usePagedList, type PagedList } from './usePagedList';
import { ignoreNotFound, useWrite, type Write } from './useWrite';

export function useCertificateList(): PagedList<Certificate> {
  const api = useApi();
  return usePagedList(['certificateList'], cursor =>
    listCertificates(api, { cursor, limit: MAX_PAGE_SIZE }),
  );
}

export function useUploadCertificates(): Write<
  NewCertificate,
  CertificateUpload
> {
  return useWrite((api, file, requestId) =>
    uploadCertificates(api, { ...file, request_id: requestId }),
  );
}

/** The input is the replacement's id. */
export function useReplaceCertificate(
  certificateId: string,
): Write<string, ReplacementResult> {
  return useWrite((api, replacementId, requestId) =>
    replaceCertificate(api, certificateId, {
      replacement_id: replacementId,
      request_id: requestId,
    }),
  );
}

export function useDeleteCertificate(): Write<string> {
  return useWrite((api, certificateId) =>
    ignoreNotFound(deleteCertificate(api, certificateId)),
  );
}
