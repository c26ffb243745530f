import { flushPromises } from '../support/flushPromises';
import { launchHeadlessApp } from '../support/launchHeadlessApp';

describe('on a tablet that is not enrolled', () => {
  const launchSignedOut = () => launchHeadlessApp({ session: 'signed_out' });

  it('leads to consent without consuming the code', async () => {
    const app = await launchSignedOut();
    const code = app.server.state.addCode({ isLocationEnabled: true });

    await app.signIn(code.code);

    expect(app.getSession()).toMatchObject({
      status: 'awaiting_consent',
      isLocationEnabled: true,
    });
    expect(code.remainingUses).toBe(1);
  });

  it("rejects a wrong password with the server's text", async () => {
    const app = await launchSignedOut();

    await expect(
      app.signIn(null, { ...app.member, password: 'incorrect' }),
    ).rejects.toThrow('Wrong e-mail or password');
  });

  it('rejects a used-up code as an error of the code field', async () => {
    const app = await launchSignedOut();
    const { code } = app.server.state.addCode({ remainingUses: 0 });

    await expect(app.signIn(code)).rejects.toMatchObject({
      fieldErrors: { code: 'Code invalid or expired' },
    });
  });

  it('keeps no token after an invalid code', async () => {
    const app = await launchSignedOut();

    await expect(app.signIn('UNKNOWN2')).rejects.toThrow();
    await flushPromises();

    expect(app.services.secureStore.secret).toBeNull();
    expect(app.server.state.sessions).toMatchObject([{ isRevoked: true }]);
  });

  it('asks an employee for a code', async () => {
    const app = await launchSignedOut();

    await expect(app.signIn()).rejects.toHaveProperty('fieldErrors.code');
  });

  it('ignores a slow sign-in that completes after another member signed in', async () => {
    const app = await launchSignedOut();
    const firstAdmin = app.server.state.addMember({ role: 'admin' });
    const secondAdmin = app.server.state.addMember({ role: 'admin' });
    const releaseFirstLogin = app.server.holdResponses('POST /auth/login');
    const slowSignIn = app.signIn(null, firstAdmin);
    await flushPromises();
    const releaseSecondLogin = app.server.holdResponses('POST /auth/login');
    releaseSecondLogin();
    await app.signIn(null, secondAdmin);

    releaseFirstLogin();

    await expect(slowSignIn).rejects.toMatchObject({ code: 'cancelled' });
    expect(app.getSession().account.user_id).toBe(secondAdmin.user_id);
  });

  it('opens the console for an admin without enrolling', async () => {
    const app = await launchSignedOut();

    await app.signIn(null, app.server.state.addMember({ role: 'admin' }));

    expect(app.getSession()).toMatchObject({
      status: 'signed_in',
      isAdmin: true,
      isEnrolled: false,
    });
    expect(app.getCheckinCount()).toBe(0);
  });
});

describe('on an enrolled tablet', () => {
  async function launchAndSignOut() {
    const app = await launchHeadlessApp();
    await app.actions.signOut();
    await flushPromises();
    app.server.clearRequests();
    return app;
  }

  it('resumes the enrollment without a code', async () => {
    const app = await launchAndSignOut();

    await app.signIn();

    expect(app.server.getLastBody('POST /auth/login')).toMatchObject({
      enrollment_id: app.server.state.enrollments[0].id,
    });
    expect(app.getSession()).toMatchObject({
      status: 'signed_in',
      isEnrolled: true,
    });
  });

  it('resumes the enrollment when its member signs in with a code', async () => {
    const app = await launchAndSignOut();

    await app.signIn(app.server.state.addCode().code);

    expect(app.getSession()).toMatchObject({
      status: 'signed_in',
      isEnrolled: true,
    });
  });

  it('leads to consent when the tablet was retired and its member has a code', async () => {
    const app = await launchAndSignOut();
    app.server.state.closeEnrollments();

    await app.signIn(app.server.state.addCode().code);

    expect(app.getSession().status).toBe('awaiting_consent');
  });

  it("validates another member's code with the serial, for the policies that the tablet keeps", async () => {
    const app = await launchAndSignOut();
    const { code } = app.server.state.addCode();

    await app.signIn(code, app.server.state.addMember());

    expect(app.server.getLastBody('POST /enrollment-codes/validate')).toEqual({
      code,
      serial: app.services.inventoryCollector.identifiers.platformId,
    });
  });

  it('asks another member for a code', async () => {
    const app = await launchAndSignOut();

    await expect(
      app.signIn(null, app.server.state.addMember()),
    ).rejects.toMatchObject({
      fieldErrors: {
        code: expect.stringContaining('enrolled to someone else'),
      },
    });
  });

  it('keeps the enrollment when another member declines consent', async () => {
    const app = await launchAndSignOut();
    await app.signIn(
      app.server.state.addCode().code,
      app.server.state.addMember(),
    );

    await app.actions.signOut();

    expect(app.getSession()).toMatchObject({
      status: 'sign_in_required',
      isEnrolled: true,
    });
  });

  it('returns to Welcome when the tablet was retired meanwhile', async () => {
    const app = await launchAndSignOut();
    app.server.state.closeEnrollments();

    await app.signIn();

    expect(app.getSession().status).toBe('signed_out');
  });

  it('sends nothing to another server', async () => {
    const { server, actions, member } = await launchAndSignOut();

    const attempt = actions.signIn({
      ...member,
      serverUrl: 'https://other.example',
      code: 'TB7K2222',
    });

    await expect(attempt).rejects.toThrow('enrolled with tabard.example.com');
    expect(server.getRequests()).toEqual([]);
  });
});
