import { downloadFile } from '../../src/api/downloadFile';
import { downloadPayloadFile } from '../../src/api/payloads';
import { buildHtmlResponse, StandInResponse } from '../fakes/standIn/http';
import { flushPromises } from '../support/flushPromises';
import { launchHeadlessApp } from '../support/launchHeadlessApp';
import { offerPayload } from '../support/payloads';

async function launchWithPayload() {
  const app = await launchHeadlessApp();
  const { fileDownloader } = app.services;
  const { payload } = offerPayload(app.server, 'profile content');
  return {
    ...app,
    files: fileDownloader.files,
    downloadPayload: () =>
      downloadPayloadFile(app.getApi(), fileDownloader, payload),
  };
}

it('returns the path of the downloaded file', async () => {
  const { files, downloadPayload } = await launchWithPayload();

  const path = await downloadPayload();

  expect(files.get(path)).toBe('profile content');
});

it('downloads again after refreshing an expired token', async () => {
  const { server, files, downloadPayload } = await launchWithPayload();
  server.state.expireAccessTokens();

  const path = await downloadPayload();

  expect(files.get(path)).toBe('profile content');
});

it('ends the enrollment on 410', async () => {
  const { server, getSession, downloadPayload } = await launchWithPayload();
  server.state.closeEnrollments();

  await expect(downloadPayload()).rejects.toThrow();
  await flushPromises();

  expect(getSession().status).toBe('signed_out');
});

it.each([200, 401, 410])(
  "treats a captive portal's %i page as a network error",
  async status => {
    const { server, files, downloadPayload } = await launchWithPayload();
    server.setFault('*', buildHtmlResponse(status));

    await expect(downloadPayload()).rejects.toMatchObject({ code: 'network' });

    expect(files.size).toBe(0);
  },
);

it.each([
  [500, 'unavailable'],
  ['timeout', 'network'],
])('reports the fault %s with code %s', async (fault, code) => {
  const { server, downloadPayload } = await launchWithPayload();
  server.setFault('*', fault);

  await expect(downloadPayload()).rejects.toMatchObject({ code });
});

it('reports a 404 as a file that is no longer available', async () => {
  const { server, downloadPayload } = await launchWithPayload();
  server.state.payloadFiles.clear();

  await expect(downloadPayload()).rejects.toThrow(
    'This file is no longer available.',
  );
});

it('deletes a file that arrives after sign-out', async () => {
  const { server, actions, files, downloadPayload } = await launchWithPayload();
  const releaseResponses = server.holdResponses('GET /payloads/:id/file');
  const download = downloadPayload();
  await flushPromises();
  await actions.signOut();

  releaseResponses();

  await expect(download).rejects.toMatchObject({ code: 'cancelled' });
  expect(files.size).toBe(0);
});

it("deletes the previous run's file at launch", async () => {
  const app = await launchWithPayload();
  await app.downloadPayload();

  await launchHeadlessApp(app);

  expect(app.files.size).toBe(0);
});

it('sends the export filter in the query string', async () => {
  const { server, services, getApi } = await launchHeadlessApp({
    session: 'admin',
  });
  server.setResponse(
    'GET /devices/export',
    new StandInResponse(200, 'Name', 'text/csv'),
  );
  const query = { search: 'R&D Köln', as_of: '2026-03-31' };

  await downloadFile(getApi(), services.fileDownloader, {
    url: '/devices/export',
    params: query,
    fileName: 'devices.csv',
  });

  expect(server.getRequests('GET /devices/export')).toMatchObject([{ query }]);
});
