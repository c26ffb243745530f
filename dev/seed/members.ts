import type { NewMember, Role } from '@tabard/contract';

export const COMPANY_NAME = 'Alderway Supplies';

export const TEST_PASSWORD = 'tabard-demo';

/** "Inês Carvalho" gets the address ines.carvalho@example.com. */
export function buildMember(
  displayName: string,
  role: Role = 'employee',
): NewMember {
  const localPart = displayName
    .normalize('NFD')
    .toLowerCase()
    .replaceAll(' ', '.')
    .replace(/[^a-z.-]/g, '');
  return {
    email: `${localPart}@example.com`,
    display_name: displayName,
    password: TEST_PASSWORD,
    role,
    is_active: true,
  };
}

export const TEST_ADMIN: NewMember = {
  ...buildMember('Priya Raman', 'admin'),
  email: 'admin@example.com',
};

export const SECOND_ADMIN = buildMember('Martín Ibáñez', 'admin');

export const TEST_EMPLOYEE: NewMember = {
  ...buildMember('Sam Whitlock'),
  email: 'employee@example.com',
};
