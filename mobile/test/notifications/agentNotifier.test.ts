import { buildInboxMessage, buildUsage, TIMESTAMP } from '../support/builders';
import { DAY_MS } from '../support/durations';
import { launchHeadlessApp } from '../support/launchHeadlessApp';
import { silenceWarnings } from '../support/silenceWarnings';

describe('messages', () => {
  it('shows a notification that opens the message', async () => {
    const message = buildInboxMessage({ priority: 'urgent' });

    const { services } = await launchHeadlessApp({
      view: { messages: [message] },
    });

    expect(services.notifier.shownNotifications).toMatchObject([
      {
        title: message.title,
        isUrgent: true,
        target: { screen: 'message', messageId: message.id },
      },
    ]);
  });

  it('notifies once across check-ins and restarts', async () => {
    const app = await launchHeadlessApp({
      view: { messages: [buildInboxMessage()] },
    });

    await app.checkIn();
    await launchHeadlessApp(app);

    expect(app.services.notifier.shownNotifications).toHaveLength(1);
  });

  it('does not notify again after a new sign-in', async () => {
    const app = await launchHeadlessApp({
      view: { messages: [buildInboxMessage()] },
    });
    await app.actions.signOut();

    await app.signIn();

    expect(app.services.notifier.shownNotifications).toEqual([]);
  });

  it('removes the notification of a message that is read offline', async () => {
    const message = buildInboxMessage();
    const app = await launchHeadlessApp({ view: { messages: [message] } });
    app.services.networkMonitor.setOnline(false);

    await app.getAgent().actions.markMessageRead(message.id);

    expect(app.services.notifier.shownNotifications).toEqual([]);
  });

  describe('60 at once', () => {
    const messages = Array.from({ length: 60 }, () => buildInboxMessage());

    it('become one notification that opens the inbox', async () => {
      const { services } = await launchHeadlessApp({ view: { messages } });

      expect(services.notifier.shownNotifications).toMatchObject([
        { title: '60 unread messages', target: { screen: 'messages' } },
      ]);
    });

    it('leave an urgent message its own notification', async () => {
      const urgentMessage = buildInboxMessage({
        title: 'Gate closed',
        priority: 'urgent',
      });

      const { services } = await launchHeadlessApp({
        view: { messages: [...messages, urgentMessage] },
      });

      expect(services.notifier.shownNotifications).toMatchObject([
        { title: '60 unread messages' },
        { title: 'Gate closed' },
      ]);
    });
  });

  describe('when the system refuses one notification', () => {
    silenceWarnings();

    it('shows the others', async () => {
      const app = await launchHeadlessApp();
      jest
        .spyOn(app.services.notifier, 'showNotification')
        .mockRejectedValueOnce(new Error('Refused'));
      app.server.state.view.messages = [
        buildInboxMessage(),
        buildInboxMessage({ priority: 'urgent' }),
      ];

      await app.checkIn();

      expect(app.services.notifier.shownNotifications).toMatchObject([
        { isUrgent: true },
      ]);
    });
  });

  it('does not notify for a message that has been read', async () => {
    const { services } = await launchHeadlessApp({
      view: { messages: [buildInboxMessage({ read_at: TIMESTAMP })] },
    });

    expect(services.notifier.shownNotifications).toEqual([]);
  });
});

describe('data limits', () => {
  it.each([
    ['use below the limit', 0, [{ home_mb: 999 }]],
    ['growing use above the limit', 1, [{ home_mb: 1000 }, { home_mb: 1200 }]],
    [
      'a limit that was raised',
      0,
      [{ home_mb: 1000 }, { home_mb: 1000, home_limit_mb: 2000 }],
    ],
    [
      'a raised limit that is reached again',
      1,
      [
        { home_mb: 1000 },
        { home_mb: 1000, home_limit_mb: 2000 },
        { home_mb: 2000, home_limit_mb: 2000 },
      ],
    ],
    ['both limits', 2, [{ home_mb: 1000, roaming_mb: 100 }]],
    [
      'a new period',
      0,
      [{ home_mb: 1000 }, { home_mb: 0, period_start: '2026-04-01' }],
    ],
  ])(
    'for %s, leaves %i notifications',
    async (_description, expectedCount, usageSequence) => {
      const app = await launchHeadlessApp();

      for (const usage of usageSequence) {
        app.server.state.view.usage = buildUsage({
          home_limit_mb: 1000,
          roaming_limit_mb: 100,
          ...usage,
        });
        await app.checkIn();
      }

      expect(app.services.notifier.shownNotifications).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('check-in reminder', () => {
  it('is scheduled for 5 days after each check-in', async () => {
    const { services, checkIn } = await launchHeadlessApp();
    await services.notifier.cancelAllNotifications();

    await checkIn();

    expect(services.notifier.scheduledNotifications).toMatchObject([
      { delayMs: 5 * DAY_MS },
    ]);
  });

  it('is not postponed by a failed check-in', async () => {
    const { server, services, checkIn } = await launchHeadlessApp();
    const scheduleNotification = jest.spyOn(
      services.notifier,
      'scheduleNotification',
    );
    server.setFault('POST /checkin', 500);

    await checkIn();

    expect(scheduleNotification).not.toHaveBeenCalled();
  });
});
