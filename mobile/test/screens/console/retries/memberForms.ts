import { generateId } from '../../../support/builders';
import { openImport, PREVIEW } from '../imports/openImport';
import {
  CANCEL_DIALOG,
  DISCARD_SHEET,
  step,
  type ConsoleForm,
} from './ConsoleForm';
import { MEMBER } from './records';

const OLD_PASSWORD = generateId();
const NEW_PASSWORD = generateId();

export const MEMBER_FORMS: ConsoleForm[] = [
  {
    name: 'New member',
    steps: [
      step.openTab('Members'),
      step.pressButton('New member'),
      step.fillField('Name', 'Ana Silva'),
      step.fillField('Work e-mail', 'ana@example.com'),
      step.fillField('Password', NEW_PASSWORD),
      step.chooseOption('Administrator'),
    ],
    submitLabel: 'Add member',
    route: 'POST /members',
    response: MEMBER,
    successText: 'Ana Silva added',
    discardLabels: DISCARD_SHEET,
  },
  {
    name: 'Edit member',
    steps: [
      step.openTab('Members'),
      step.pressButton(/Li Wei/),
      step.pressButton('Edit name and e-mail'),
      step.fillField('Name', 'Wei Li'),
    ],
    submitLabel: 'Save',
    route: 'PATCH /members/:id',
    response: MEMBER,
    after: { members: [{ ...MEMBER, display_name: 'Wei Li' }] },
    successText: 'Member saved',
    discardLabels: DISCARD_SHEET,
  },
  {
    name: 'Reset password',
    steps: [
      step.openTab('Members'),
      step.pressButton(/Li Wei/),
      step.pressButton('Reset password'),
      step.fillField('New password', NEW_PASSWORD),
    ],
    submitLabel: 'Reset password',
    route: 'PATCH /members/:id',
    response: MEMBER,
    successText: 'Password reset',
    discardLabels: DISCARD_SHEET,
  },
  {
    name: 'Change role',
    steps: [
      step.openTab('Members'),
      step.pressButton(/Li Wei/),
      step.pressButton('Make administrator'),
    ],
    submitLabel: 'Change role',
    route: 'PATCH /members/:id',
    response: MEMBER,
    after: { members: [{ ...MEMBER, role: 'admin' }] },
    successText: 'Role changed',
    discardLabels: CANCEL_DIALOG,
  },
  {
    name: 'Deactivate member',
    steps: [
      step.openTab('Members'),
      step.pressButton(/Li Wei/),
      step.pressButton('Deactivate'),
    ],
    submitLabel: 'Deactivate',
    route: 'PATCH /members/:id',
    response: MEMBER,
    after: { members: [{ ...MEMBER, is_active: false }] },
    successText: 'Member deactivated',
    discardLabels: CANCEL_DIALOG,
  },
  {
    name: 'Erase member',
    before: { members: [{ ...MEMBER, is_active: false }] },
    steps: [
      step.openTab('Members'),
      step.pressButton(/Li Wei/),
      step.pressButton('Erase personal data'),
    ],
    submitLabel: 'Erase',
    route: 'POST /members/:id/erase',
    response: MEMBER,
    after: { members: [] },
    isIdempotent: true,
    successText: 'Personal data erased',
    discardLabels: CANCEL_DIALOG,
  },
  {
    name: 'Import a file',
    steps: [openImport, step.pressButton('Choose a file')],
    submitLabel: 'Import 1 row',
    route: 'POST /imports',
    response: { counts: PREVIEW.counts, passwords: [] },
    successText: 'Import finished',
    discardLabels: ['Change file', 'Leave'],
  },
  {
    name: 'Change own password',
    steps: [
      step.pressButton('Account'),
      step.pressButton('Change password'),
      step.fillField('Current password', OLD_PASSWORD),
      step.fillField('New password', NEW_PASSWORD),
    ],
    submitLabel: 'Save password',
    route: 'PUT /me/password',
    isIdempotent: true,
    successText: 'Password changed',
    discardLabels: DISCARD_SHEET,
  },
];
