import type {
  AndroidProfileFile,
  PayloadPrompt,
  PolicyInput,
  PolicySettings,
} from '@tabard/contract';
import type { CertificateFile } from '../../certificates/certificatePayloads';
import type { ApplePayload } from '../../payloads/renderMobileconfig';

export type WifiSettings = Required<NonNullable<PolicyInput['wifi']>>;
export type MailSettings = NonNullable<PolicySettings['mail']>;
export type VpnSettings = Required<NonNullable<PolicyInput['vpn']>>;

/** A policy with its secrets and no omitted field, so that equal policies are deeply equal. */
export interface PolicyFields extends PolicyInput {
  wifi: WifiSettings | null;
  mail: MailSettings | null;
  vpn: VpnSettings | null;
}

export interface CertificateIds {
  ca_cert_id: string | null;
  identity_cert_id: string | null;
}

interface EmbeddedCertificate extends CertificateFile {
  /** Identifies the certificate's payload inside the iPadOS profile. */
  payloadUuid: string;
}

export interface RenderContext {
  policyName: string;
  ca: EmbeddedCertificate | null;
  identity: EmbeddedCertificate | null;
}

export interface Profile {
  subject: string;
  prompts: PayloadPrompt[];
  ios: ApplePayload;
  /**
   * A variant leaves out the keys that it has no value for. App 1.0 requires them, so it fails the
   * item instead of installing the variant that it knows.
   */
  android: AndroidProfileFile;
  isSupportedOnAndroid: boolean;
}

/** A part of a policy that a tablet installs as one profile. */
export interface PolicySection<Settings> {
  /** Null when `policy` lacks the section. An edit changed the profile if it changed this value. */
  getSettings(policy: PolicyFields): Settings | null;
  /** The object in `policy` that names the profile's certificates, and its path for field errors. */
  findCertificateIds?(
    policy: PolicyFields,
  ): { path: string; ids: CertificateIds } | null;
  render(settings: Settings, context: RenderContext): Profile;
}
