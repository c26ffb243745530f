import * as rowContentModule from '../../../src/components/rows/RowContent';
import { buildActionItem, buildInboxMessage } from '../../support/builders';
import { pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { returnToApp } from '../../support/returnToApp';

jest.useFakeTimers();

const renderSpy = jest.spyOn(rowContentModule, 'RowContent');

async function mountBothLists() {
  const app = await renderApp({
    view: {
      action_items: [buildActionItem()],
      messages: [buildInboxMessage()],
    },
  });
  await pressControl('tab', /^Actions/);
  await pressControl('tab', /^Messages/);
  renderSpy.mockClear();
  app.server.clearRequests();
  return app;
}

it('re-renders no row after an unchanged check-in', async () => {
  const { server } = await mountBothLists();

  await returnToApp();

  expect(server.getRequests('POST /checkin')).toHaveLength(1);
  expect(renderSpy).not.toHaveBeenCalled();
});

it('renders the row of a message that a check-in delivers', async () => {
  const { server } = await mountBothLists();
  server.state.view.messages.unshift(buildInboxMessage({ title: 'New' }));

  await returnToApp();

  expect(renderSpy.mock.calls.map(([props]) => props.title)).toContain('New');
});
