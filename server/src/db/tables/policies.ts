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

interface Assignment {
  assigned_at: Timestamp;
  assigned_by: string | null;
}

export interface PolicyTables {
  policies: Omit<PolicySettings, 'id' | 'version' | 'cert_ids'> & {
    id: Generated<string>;
    version: Generated<number>;
    requeued_version: Generated<number>;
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
    common_name: string | null;
    alt_name: string | null;
    is_intermediate_ca: boolean;
    key_type: Certificate['key_type'];
    fingerprint: string;
    source_sha256: string | null;
    valid_from: Timestamp | null;
    expires_at: Timestamp;
    created_at: Timestamp;
  };
  policy_certificates: {
    policy_id: string;
    certificate_id: string;
    is_standalone: boolean;
  };
  policy_assignments: Assignment & {
    device_id: string;
    policy_id: string;
    sequence_number: GeneratedAlways<number>;
  };
  groups: { id: Generated<string>; org_id: string; name: string };
  group_assignments: Assignment & { device_id: string; group_id: string };
  policy_scopes: Assignment & {
    policy_id: string;
    org_id: string;
    group_id: string | null;
    sequence_number: Generated<number>;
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
  payloads: Omit<Payload, 'id' | 'expires_at'> & {
    id: Generated<string>;
    is_supported: boolean;
    embedded_identity_name: string | null;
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
