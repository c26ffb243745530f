import {
  PENDING_ACTION_STATES,
  type ActionItem,
  type ActionStateUpdate,
  type AgentCommand,
  type CheckinRequest,
  type DeviceView,
  type EnrollRequest,
  type EnrollResponse,
  type InboxMessage,
  type Inventory,
} from '@tabard/contract';
import type { ApiClient } from './ApiClient';

type FullCheckinResponse = DeviceView & { commands: AgentCommand[] };

/** A tablet without the app: it calls the agent routes directly. */
export class ApiDevice {
  private constructor(
    readonly client: ApiClient,
    readonly id: string,
    readonly serial: string,
    private inventory: Inventory,
  ) {}

  /** Binds `client` to the new enrollment. */
  static async enroll(
    client: ApiClient,
    request: EnrollRequest & { inventory: Inventory },
  ): Promise<ApiDevice> {
    const { device } = await client.post<EnrollResponse>('/enroll', request);
    return new ApiDevice(client, device.id, device.serial, request.inventory);
  }

  /** The next check-in reports the changes. */
  updateInventory(changes: Partial<Inventory>): void {
    this.inventory = { ...this.inventory, ...changes };
  }

  /** Sends no `sync_version`, so the server always returns the whole view. */
  checkIn(
    fields: Partial<Omit<CheckinRequest, 'inventory' | 'sync_version'>> = {},
  ): Promise<FullCheckinResponse> {
    return this.client.post('/checkin', {
      inventory: this.inventory,
      ...fields,
    });
  }

  async setActionState(
    itemId: string,
    update: ActionStateUpdate,
  ): Promise<void> {
    await this.client.post(`/actions/${itemId}/state`, update);
  }

  async installPendingItems(items: ActionItem[]): Promise<void> {
    const pendingItems = items.filter(item =>
      PENDING_ACTION_STATES.includes(item.state),
    );
    for (const { id, payload } of pendingItems) {
      const hasSystemDialog =
        payload.platform === 'android' && payload.type === 'wifi';
      await this.client.get(`/payloads/${payload.id}/file`);
      await this.setActionState(id, { state: 'awaiting_confirmation' });
      await this.setActionState(id, {
        state: 'installed',
        confirmed_by: hasSystemDialog ? 'system' : 'user',
      });
    }
  }

  async readMessages(messages: InboxMessage[]): Promise<void> {
    for (const { id } of messages.filter(message => !message.read_at)) {
      await this.client.post(`/messages/${id}/read`);
    }
  }
}
