import { getData } from './TestClient';

/** Reads the device as the console does, which unlike a check-in changes nothing. */
export async function getDeviceDetail(adminClient, deviceId) {
  await adminClient.refreshTokens();
  return getData(adminClient.get(`/devices/${deviceId}`));
}

/** Newest first. */
export async function listEvents(adminClient, deviceId, query) {
  const page = await getData(
    adminClient.get(`/devices/${deviceId}/events`, query),
  );
  return page.items;
}

export async function listEventsOfType(adminClient, deviceId, type) {
  const events = await listEvents(adminClient, deviceId);
  return events.filter(event => event.type === type);
}

export async function listAlerts(adminClient) {
  return (await getData(adminClient.get('/alerts'))).items;
}

/** Newest first. */
export async function listAuditEvents(adminClient, query) {
  return (await getData(adminClient.get('/audit-events', query))).items;
}

/** Follows `next_cursor` through pages of two items. */
export async function listAllPages(adminClient, path, cursor) {
  const page = await getData(
    adminClient.get(path, { limit: 2, ...(cursor && { cursor }) }),
  );
  return page.next_cursor === null
    ? page.items
    : [
        ...page.items,
        ...(await listAllPages(adminClient, path, page.next_cursor)),
      ];
}
