import type { Role } from '@tabard/contract';

export const ROLE_LABELS: Record<Role, string> = {
  employee: 'Employee',
  admin: 'Administrator',
};
