import { getData } from './TestClient';

/** Newest first. */
export async function listCommands(adminClient, device, query) {
  const page = await getData(
    adminClient.get(`/devices/${device.id}/commands`, query),
  );
  return page.items;
}

/** Returns the device's newest command. */
export async function sendCommand(adminClient, device, type, extraFields = {}) {
  await getData(
    adminClient.post('/commands', {
      type,
      device_ids: [device.id],
      ...extraFields,
    }),
  );
  const [command] = await listCommands(adminClient, device);
  return command;
}
