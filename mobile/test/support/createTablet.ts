import { accountSchema, type DeviceView } from '@tabard/contract';
import { saveSessionRecord } from '../../src/session/sessionRecord';
import { StandInServer } from '../fakes/StandInServer';
import { buildDeviceView } from './builders';
import { createFakeServices } from './createFakeServices';

export interface TabletOptions {
  /** `employee`, the default, is enrolled. `admin` is not. */
  session?: 'signed_out' | 'employee' | 'admin' | 'enrolled_admin';
  /** What the server returns at check-in. */
  view?: Partial<DeviceView>;
}

export type Tablet = Awaited<ReturnType<typeof createTablet>>;

/** A tablet and its server, before the app is launched. */
export async function createTablet({
  session = 'employee',
  view,
}: TabletOptions = {}) {
  const server = new StandInServer();
  const services = createFakeServices(server);
  const member = server.state.addMember({
    role: session.endsWith('admin') ? 'admin' : 'employee',
  });
  server.state.view = buildDeviceView(view);
  if (session !== 'signed_out') {
    const enrollment =
      session === 'admin' ? null : server.state.addEnrollment(member);
    const { tokens } = server.state.addSession(member, enrollment);
    await saveSessionRecord(services, {
      serverUrl: server.url,
      enrollmentId: enrollment?.id ?? null,
      login: {
        tokens: {
          ...tokens,
          expiresAtMs: Date.now() + tokens.expires_in * 1000,
        },
        account: accountSchema.parse(member),
        pendingEnrollment: null,
      },
      pendingSignOuts: [],
    });
  }
  return { server, services, member };
}

export async function getOrCreateTablet(source: Tablet | TabletOptions) {
  return 'server' in source ? source : createTablet(source);
}
