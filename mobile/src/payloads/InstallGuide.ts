import type { PayloadInstaller } from '../services/PayloadInstaller';

interface InstallStep {
  text: string;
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
  text: 'Come back here and confirm below.',
};
