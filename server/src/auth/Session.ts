import type { Role } from '@tabard/contract';

export interface Session {
  id: string;
  userId: string;
  orgId: string;
  role: Role;
  timeZone: string;
  enrollmentId: string | null;
  deviceId: string | null;
}

export interface EnrollmentIds {
  enrollmentId: string;
  deviceId: string;
}

/** A session that is bound to an open enrollment. */
export type AgentSession = Session & EnrollmentIds;
