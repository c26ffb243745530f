import { fillField } from '../../../support/interactions';

export const DRAFT = { title: 'Gate closed', body: 'Use gate 2.' };

export async function fillDraft() {
  await fillField('Title', DRAFT.title);
  await fillField('Message', DRAFT.body);
}
