import type { PasswordChange } from '@tabard/contract';
import { changePassword } from '../api/auth';
import { requestUnenrollment } from '../api/enrollment';
import { useWrite, type Write } from './useWrite';

export function useChangePassword(): Write<PasswordChange> {
  return useWrite(changePassword);
}

export function useRequestUnenrollment(): Write {
  return useWrite(requestUnenrollment);
}
