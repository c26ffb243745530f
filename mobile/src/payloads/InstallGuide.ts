import type { Payload, PayloadPrompt } from '@tabard/contract';
import type { PayloadInstaller } from '../services/PayloadInstaller';

/** The kind of screen that a step's drawing shows. */
export type StepScene =
  | 'dialog'
  | 'sheet'
  | 'sidebar'
  | 'list'
  | 'switch'
  | 'form'
  | 'keypad'
  | 'app';

export interface InstallStep {
  text: string;
  scene: StepScene;
  /** The label of the control that the drawing highlights. */
  target: string;
  /** A button that opens the system page for this step. */
  link?: {
    label: string;
    openSettings(installer: PayloadInstaller): Promise<void>;
  };
}

export interface InstallGuide {
  steps: InstallStep[];
  note?: string;
}

export const CONFIRMATION_STEP: InstallStep = {
  text: 'Come back to Tabard and confirm.',
  scene: 'app',
  target: 'I installed it',
};

export const CERTIFICATE_PASSWORD_STEP: InstallStep = {
  text: 'Enter the certificate password from your IT administrator.',
  scene: 'form',
  target: 'Password',
};

const LOGIN_STEP: InstallStep = {
  text: 'Enter your own user name and password.',
  scene: 'form',
  target: 'User name',
};

const MAIL_LOGIN_STEP: InstallStep = {
  text: 'Enter your work e-mail address and its password.',
  scene: 'form',
  target: 'E-mail address',
};

const OAUTH_STEP: InstallStep = {
  text: 'Enter your work e-mail address. When asked, sign in on your company’s page.',
  scene: 'form',
  target: 'E-mail address',
};

export function listCredentialSteps({ type, prompts }: Payload): InstallStep[] {
  const steps: Record<PayloadPrompt, InstallStep> = {
    certificate_password: CERTIFICATE_PASSWORD_STEP,
    login: type === 'mail' ? MAIL_LOGIN_STEP : LOGIN_STEP,
    oauth: OAUTH_STEP,
  };
  return prompts.map(prompt => steps[prompt]);
}
