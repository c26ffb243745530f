import type { Certificate } from '@tabard/contract';
import { listCertificates } from '../api/certificates';
import { useApi } from '../context/SessionContext';
import { queryKeys } from './queryKeys';
import { usePagedList, type PagedList } from './usePagedList';

export function useCertificateList(): PagedList<Certificate> {
  const api = useApi();
  return usePagedList(queryKeys.certificateList, cursor =>
    listCertificates(api, { cursor }),
  );
}
