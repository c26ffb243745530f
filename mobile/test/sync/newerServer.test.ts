import { getAccount } from '../../src/api/auth';
import { buildErrorResponse } from '../fakes/standIn/http';
import {
  buildActionItem,
  buildAgentCommand,
  buildComplianceReason,
  buildDevice,
  buildPayload,
} from '../support/builders';
import { createTablet } from '../support/createTablet';
import { launchHeadlessApp } from '../support/launchHeadlessApp';
import { silenceWarnings } from '../support/silenceWarnings';

it('keeps a reason with an unknown code, also through an offline restart', async () => {
  const reason = buildComplianceReason({ code: 'storage_unencrypted' });
  const firstRun = await launchHeadlessApp({
    view: { device: buildDevice({ compliance_details: [reason] }) },
  });
  firstRun.services.networkMonitor.setOnline(false);

  const app = await launchHeadlessApp(firstRun);

  expect(app.getView().device.compliance_details).toEqual([reason]);
});

it.each([
  ['payload type', { payload: buildPayload({ type: 'web_clip' }) }],
  ['state', { state: 'scheduled' }],
])(
  'lists an item with an unknown %s as unsupported',
  async (_field, fields) => {
    const [knownItem, unknownItem] = [
      buildActionItem(),
      buildActionItem(fields),
    ];

    const app = await launchHeadlessApp({
      view: { action_items: [knownItem, unknownItem] },
    });

    expect(app.getView()).toMatchObject({
      action_items: [knownItem],
      unsupportedItems: [
        { id: unknownItem.id, name: unknownItem.payload.name },
      ],
    });
  },
);

it('drops an unknown prompt from a view that also has an unknown reason', async () => {
  const reason = buildComplianceReason({ code: 'storage_unencrypted' });
  const item = buildActionItem();
  item.payload.prompts = ['one_time_code'];

  const app = await launchHeadlessApp({
    view: {
      device: buildDevice({ compliance_details: [reason] }),
      action_items: [item],
    },
  });

  expect(app.getView().action_items[0].payload.prompts).toEqual([]);
});

it('fails a command of an unknown type with a reason', async () => {
  const app = await launchHeadlessApp();
  const command = buildAgentCommand({ type: 'play_sound' });
  app.server.state.commands = [command];

  await app.checkIn();

  expect(app.server.getLastBody('POST /checkin').failed_commands).toEqual([
    { id: command.id, reason: expect.stringContaining('Update Tabard') },
  ]);
});

it("shows the server's message for an unknown error code", async () => {
  const { server, getApi } = await launchHeadlessApp();
  server.setFault(
    '*',
    buildErrorResponse(423, 'suspended', 'This account is suspended'),
  );

  await expect(getAccount(getApi())).rejects.toThrow(
    'This account is suspended',
  );
});

describe('a check-in response of another structure', () => {
  silenceWarnings();

  async function launchWithInvalidView() {
    const tablet = await createTablet();
    tablet.server.state.view.policies = 7;
    return launchHeadlessApp(tablet);
  }

  it('is logged with its route and field', async () => {
    await launchWithInvalidView();

    expect(console.warn).toHaveBeenCalledWith(
      expect.stringMatching(/\/checkin.*policies/),
    );
  });

  it('is not reported as a lost connection', async () => {
    const { toasts } = await launchWithInvalidView();

    expect(toasts[0].message).toContain("cannot read the server's answer");
  });
});
