import type { Tablet } from '../../../support/createTablet';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../support/interactions';
import type { Records } from './records';

type Step = (tablet: Tablet) => Promise<unknown>;

/** One row of the table that `retries.test.ts` runs. */
export interface ConsoleForm {
  name: string;
  /** Records that differ from the defaults before the write. */
  before?: Partial<Records>;
  /** From the Devices tab to the filled form. */
  steps: Step[];
  submitLabel: string;
  route: string;
  /** Omitted for status 204. */
  response?: unknown;
  /** Records as a refetch shows them after the write. Omitted where that refetch closes the form. */
  after?: Partial<Records>;
  /** The route is safe to repeat without a request id. */
  isIdempotent?: boolean;
  successText: string | RegExp;
  /** The buttons that leave the form unsaved. */
  discardLabels: string[];
}

export const DISCARD_SHEET = ['Close', 'Discard'];
export const DISCARD_SCREEN = ['Back', 'Discard'];
export const CANCEL_DIALOG = ['Cancel'];

export const step = {
  pressButton: (name: string | RegExp) => () => pressButton(name),
  openTab: (name: string) => () => pressControl('tab', name),
  chooseOption: (name: string | RegExp) => () => pressControl('radio', name),
  checkItem: (name: RegExp) => () => pressControl('checkbox', name),
  fillField: (label: string, text: string) => () => fillField(label, text),
};
