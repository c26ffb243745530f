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

/** Sends a command and checks in, so that the tablet can ack or fail it. */
export async function deliverCommand(adminClient, device, type) {
  const command = await sendCommand(adminClient, device, type);
  await device.checkIn();
  return command;
}

export function forceRetireDevice(adminClient, deviceId) {
  return sendCommand(adminClient, { id: deviceId }, 'retire', { force: true });
}
