import * as z from 'zod';
import { createStorage } from '../../src/storage/createStorage';
import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import { buildInboxMessage } from '../support/builders';
import { flushPromises } from '../support/flushPromises';
import { launchHeadlessApp } from '../support/launchHeadlessApp';
import { silenceWarnings } from '../support/silenceWarnings';

const DISK_FULL_MESSAGE =
  'Tabard cannot save on this tablet. Free up some storage.';
const { signal } = new AbortController();

it("does not return another scope's record", async () => {
  const storage = createStorage(new FakeKeyValueStore(), jest.fn());
  await storage.openScope('first', signal).writeRecord('outbox', 'entry');

  const record = await storage
    .openScope('second', signal)
    .readRecord('outbox', z.string());

  expect(record).toBeNull();
});

it('deletes a record only after a slow write of it has finished', async () => {
  const keyValueStore = new FakeKeyValueStore();
  jest
    .spyOn(keyValueStore, 'setItem')
    .mockImplementation(async (key, value) => {
      await flushPromises();
      keyValueStore.items.set(key, value);
    });
  const storage = createStorage(keyValueStore, jest.fn());

  await Promise.all([
    storage.openScope('first', signal).writeRecord('outbox', []),
    storage.deleteRecord('outbox'),
  ]);

  expect(keyValueStore.items.size).toBe(0);
});

it('keeps tokens, the password and the code out of unencrypted storage', async () => {
  const app = await launchHeadlessApp({ session: 'signed_out' });
  const { code } = app.server.state.addCode();

  await app.signIn(code);
  await app.actions.acceptConsent();
  await app.checkIn();

  const storedText = [...app.services.keyValueStore.items.values()].join();
  const { access_token, refresh_token } = app.server.state.sessions[0].tokens;
  const secrets = [access_token, refresh_token, app.member.password, code];
  expect(secrets.filter(secret => storedText.includes(secret))).toEqual([]);
});

it('clears the keystore on the first run after a reinstall', async () => {
  const firstInstall = await launchHeadlessApp();
  firstInstall.services.keyValueStore.items.clear();

  const app = await launchHeadlessApp(firstInstall);

  expect(app.getSession().status).toBe('signed_out');
  expect(app.services.secureStore.secret).toBeNull();
});

it.each([
  ['truncated', text => text.slice(0, 20)],
  ['of the wrong shape', text => text.replace('"messages":[]', '"messages":7')],
  [
    'of another format version',
    text => text.replace('"version":1', '"version":2'),
  ],
])(
  'fetches a whole view when the cache is %s',
  async (_description, corruptText) => {
    const firstRun = await launchHeadlessApp();
    const { items } = firstRun.services.keyValueStore;
    items.forEach((text, key) => items.set(key, corruptText(text)));

    const app = await launchHeadlessApp(firstRun);

    expect(app.server.getLastBody('POST /checkin').sync_version).toBeNull();
    expect(app.getView()).toMatchObject(app.server.state.view);
  },
);

describe('with failing storage', () => {
  silenceWarnings();

  it('tells the user once that the disk is full', async () => {
    const app = await launchHeadlessApp();
    app.services.keyValueStore.isDiskFull = true;

    await app.checkIn();
    await app.checkIn();

    expect(app.toasts).toEqual([{ message: DISK_FULL_MESSAGE }]);
  });

  it('still sends a change that it could not save', async () => {
    const message = buildInboxMessage();
    const app = await launchHeadlessApp({ view: { messages: [message] } });
    app.services.keyValueStore.isDiskFull = true;

    await app.getAgent().actions.markMessageRead(message.id);
    await flushPromises();

    expect(app.server.getRequests('POST /messages/:id/read')).toHaveLength(1);
  });

  it('refuses a sign-in that it could not store', async () => {
    const app = await launchHeadlessApp({ session: 'signed_out' });
    app.services.keyValueStore.isDiskFull = true;

    await expect(app.signIn(app.server.state.addCode().code)).rejects.toThrow(
      DISK_FULL_MESSAGE,
    );
  });

  it('deletes the tokens at sign-out when the keystore cannot be written', async () => {
    const { services, actions } = await launchHeadlessApp();
    jest
      .spyOn(services.secureStore, 'writeSecret')
      .mockRejectedValue(new Error('Disk full'));

    await actions.signOut();

    expect(services.secureStore.secret).toBeNull();
  });

  it('does not treat unreadable storage as a reinstall', async () => {
    const firstRun = await launchHeadlessApp();
    jest
      .spyOn(firstRun.services.keyValueStore, 'getItem')
      .mockRejectedValue(new Error('Failed to read storage file'));

    const app = await launchHeadlessApp(firstRun);

    expect(app.getSession().status).toBe('unreadable');
    expect(app.services.secureStore.secret).not.toBeNull();
  });
});
