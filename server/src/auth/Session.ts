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

/** A session that is bound to an open enrollment. */
export interface AgentSession extends Session {
  enrollmentId: string;
  deviceId: string;
}
