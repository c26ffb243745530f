import type {
  Account,
  AdminAlert,
  AgentCommand,
  TokenPair,
} from '@tabard/contract';
import {
  buildAccount,
  buildDeviceView,
  generateId,
} from '../../support/builders';
import { ENROLLMENT_CLOSED, UNAUTHORIZED } from './http';

export interface StandInMember extends Account {
  password: string;
}

interface StandInCode {
  code: string;
  remainingUses: number;
  isLocationEnabled: boolean;
}

export interface StandInEnrollment {
  id: string;
  member: StandInMember;
  requestId?: string;
  isClosed: boolean;
}

export interface StandInSession {
  member: StandInMember;
  enrollment: StandInEnrollment | null;
  tokens: TokenPair;
  isRevoked: boolean;
}

/** The stand-in server's database, for one tablet. Tests read and assign its fields. */
export class StandInState {
  view = buildDeviceView();
  /** Delivered at each check-in until acked. */
  commands: AgentCommand[] = [];
  alerts: AdminAlert[] = [];
  /** File content by payload id. */
  readonly payloadFiles = new Map<string, string>();
  /** The server's clock minus the tablet's. */
  clockOffsetMs = 0;
  readonly members: StandInMember[] = [];
  readonly codes: StandInCode[] = [];
  readonly enrollments: StandInEnrollment[] = [];
  readonly sessions: StandInSession[] = [];

  getTimestamp(): string {
    return new Date(Date.now() + this.clockOffsetMs).toISOString();
  }

  addMember(overrides: Partial<Account> = {}): StandInMember {
    const member = {
      ...buildAccount(overrides),
      password: `password-${Math.random()}`,
    };
    this.members.push(member);
    return member;
  }

  addCode(overrides: Partial<StandInCode> = {}): StandInCode {
    const code = {
      code: `TB7K${2222 + this.codes.length}`,
      remainingUses: 1,
      isLocationEnabled: false,
      ...overrides,
    };
    this.codes.push(code);
    return code;
  }

  addEnrollment(member: StandInMember, requestId?: string): StandInEnrollment {
    this.closeEnrollments();
    const enrollment = { id: generateId(), member, requestId, isClosed: false };
    this.enrollments.push(enrollment);
    return enrollment;
  }

  addSession(
    member: StandInMember,
    enrollment: StandInEnrollment | null,
  ): StandInSession {
    const tokens = {
      access_token: `access-${generateId()}`,
      refresh_token: `refresh-${generateId()}`,
      expires_in: 3600,
    };
    const session = { member, enrollment, tokens, isRevoked: false };
    this.sessions.push(session);
    return session;
  }

  /** Throws the response that refuses `token`. */
  authenticateToken(
    tokenType: 'access_token' | 'refresh_token',
    token: string | null,
  ): StandInSession {
    const session = this.sessions.find(
      ({ tokens }) => tokens[tokenType] === token,
    );
    if (session?.enrollment?.isClosed) {
      throw ENROLLMENT_CLOSED;
    }
    if (!session || session.isRevoked) {
      throw UNAUTHORIZED;
    }
    return session;
  }

  /** The app gets 401 until it refreshes. */
  expireAccessTokens(): void {
    for (const session of this.sessions) {
      session.tokens = {
        ...session.tokens,
        access_token: `access-${generateId()}`,
      };
    }
  }

  /** The app gets 401, for a refresh too. */
  revokeSessions(): void {
    for (const session of this.sessions) {
      session.isRevoked = true;
    }
  }

  /** The app gets 410. */
  closeEnrollments(): void {
    for (const enrollment of this.enrollments) {
      enrollment.isClosed = true;
    }
  }
}
