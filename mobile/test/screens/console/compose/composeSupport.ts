import type { TargetPreview } from '@tabard/contract';
import type { StandInServer } from '../../../fakes/StandInServer';
import { fillField } from '../../../support/interactions';

export const DRAFT = { title: 'Gate closed', body: 'Use gate 2.' };

export async function fillDraft() {
  await fillField('Title', DRAFT.title);
  await fillField('Message', DRAFT.body);
}

export function setRecipients(
  server: StandInServer,
  preview: Partial<TargetPreview>,
) {
  server.setResponse('POST /devices/target-preview', {
    device_count: 1,
    device_names: ['Van 1'],
    retired_devices: [],
    ...preview,
  });
}
