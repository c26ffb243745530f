import type { EnrollmentCode, NewEnrollmentCode } from '@tabard/contract';
import {
  createEnrollmentCode,
  listEnrollmentCodes,
  revokeEnrollmentCode,
} from '../api/enrollmentCodes';
import { useApi } from '../context/SessionContext';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export function useEnrollmentCodeList(): PagedList<EnrollmentCode> {
  const api = useApi();
  return usePagedList(['enrollmentCodeList'], cursor =>
    listEnrollmentCodes(api, { cursor }),
  );
}

export function useCreateEnrollmentCode(): Write<
  NewEnrollmentCode,
  EnrollmentCode
> {
  return useWrite((api, input, requestId) =>
    createEnrollmentCode(api, { ...input, request_id: requestId }),
  );
}

export function useRevokeEnrollmentCode(): Write<string, EnrollmentCode> {
  return useWrite(revokeEnrollmentCode);
}
