import type {
  ActionState,
  AssignedPolicy,
  Certificate,
  ConfirmationSource,
  FailureReason,
  Payload,
  Policy,
  PolicySettings,
  ReasonCode,
  ReasonResolution,
} from '@tabard/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from './columns';

export interface PolicyTables {
  policies: Omit<PolicySettings, 'id' | 'version' | 'cert_ids'> & {
    id: Generated<string>;
    version: Generated<number>;
    requeued_version: Generated<number>;
    min_ios_version: string | null;
    min_android_version: string | null;
    encrypted_wifi_password: Buffer | null;
    encrypted_vpn_shared_secret: Buffer | null;
    updated_at: Timestamp;
  };
  certificates: {
    id: Generated<string>;
    org_id: string;
    name: string;
    type: Certificate['type'];
    subject: string;
    issuer: string;
    fingerprint: string;
    expires_at: Timestamp;
    created_at: Timestamp;
  };
  policy_certificates: {
    policy_id: string;
    certificate_id: string;
    is_standalone: Generated<boolean>;
  };
  policy_assignments: {
    device_id: string;
    policy_id: string;
    sequence_number: GeneratedAlways<number>;
    assigned_at: Timestamp;
    assigned_by: string | null;
  };
  device_policies: {
    device_id: string;
    policy_id: string;
    sequence_number: GeneratedAlways<number>;
    policy_version: number;
    source: AssignedPolicy['source'];
    assigned_at: Timestamp;
    rollout_state: keyof Policy['rollout'] | null;
  };
  payload_files: { file_path: string; encrypted_content: Buffer };
  payloads: Omit<
    Payload,
    'id' | 'expires_at' | 'is_intermediate_ca' | 'prompts'
  > & {
    id: Generated<string>;
    is_supported: Generated<boolean>;
    is_intermediate_ca: Generated<boolean>;
    prompts: Generated<Payload['prompts']>;
    org_id: string;
    policy_id: string | null;
    policy_version: number | null;
    certificate_id: string | null;
    file_path: string | null;
    expires_at: Timestamp | null;
  };
  action_items: {
    id: Generated<string>;
    device_id: string;
    payload_id: string;
    state: Generated<ActionState>;
    failure_reason: FailureReason | null;
    confirmed_by: ConfirmationSource | null;
    downloaded_at: Timestamp | null;

    updated_at: Timestamp;
  };
  compliance_reasons: {
    id: GeneratedAlways<number>;
    device_id: string;
    code: ReasonCode;
    action_item_id: string | null;
    message: string;
    remediation: string;
    started_at: Timestamp;
    resolved_at: Timestamp | null;
    subject: string;
    resolution: ReasonResolution | null;
  };
}
