import type { Policy } from '@tabard/contract';
import type { ApiClient } from '../simulation/ApiClient';
import type { PolicyRequest } from '../simulation/PolicyRequest';
import { addCertificates, type CertificateIds } from './certificates';
import type { Timeline } from './Timeline';

export const STANDARD_POLICY_NAME = 'Standard tablet';
export const ALL_DEVICES_POLICY_NAME = 'Security baseline';

/** The usage period is at least this old on any date, so that data use is worth showing. */
export const USAGE_PERIOD_AGE_DAYS = 20;

const VPN = { server: 'vpn.example.com', type: 'IKEv2' } as const;

function listPolicyRequests(certificateIds: CertificateIds): PolicyRequest[] {
  const rootCaId = certificateIds['Alderway Root CA'];
  return [
    {
      name: ALL_DEVICES_POLICY_NAME,
      passcode_required: true,
      cert_ids: [rootCaId],
    },
    {
      name: STANDARD_POLICY_NAME,
      wifi: {
        ssid: 'Alderway Staff',
        security: 'WPA2',
        eap: {
          method: 'peap',
          ca_cert_id: rootCaId,
          server_names: ['radius.example.com'],
        },
      },
      mail: { type: 'exchange', server: 'outlook.office365.com' },
      vpn: {
        ...VPN,
        ca_cert_id: rootCaId,
        identity_cert_id: certificateIds['Tablet VPN identity'],
      },
      home_limit_mb: 5000,
      roaming_limit_mb: 500,
    },
    {
      name: 'Depot Wi-Fi',
      wifi: {
        ssid: 'Alderway Depot',
        security: 'WPA2',
        password: 'pallet-ramp-north',
        is_hidden: true,
      },
    },
    {
      name: 'Delivery vans',
      vpn: { ...VPN, shared_secret: 'harbour-lantern-oak' },
      home_limit_mb: 4000,
      roaming_limit_mb: 250,
      location_interval_min: 15,
    },
    {
      name: 'Field sales',
      mail: {
        server: 'imap.example.com',
        port: 993,
        outgoing_server: 'smtp.example.com',
        outgoing_port: 465,
      },
      cert_ids: [certificateIds['Ordering portal']],
      home_limit_mb: 10_000,
      roaming_limit_mb: 2000,
    },
    {
      name: 'Label printers',
      cert_ids: [certificateIds['Label print server CA']],
    },
    {
      name: 'Wi-Fi certificate pilot',
      wifi: {
        ssid: 'Alderway Secure',
        security: 'WPA3',
        eap: {
          method: 'tls',
          ca_cert_id: rootCaId,
          server_names: ['radius.example.com'],
          identity_cert_id: certificateIds['Tablet VPN identity'],
        },
      },
      cert_ids: [certificateIds['Alderway Issuing CA']],
    },
    {
      name: 'Trade show stand',
      passcode_required: true,
      min_passcode_len: 8,
      wifi: { ssid: 'Expo Hall 3', security: 'open' },
    },
  ];
}

export async function createPolicies(
  adminClient: ApiClient,
  timeline: Timeline,
): Promise<Policy[]> {
  const certificateIds = await addCertificates(adminClient, timeline);
  const periodStart = timeline.getRelativeDate(-USAGE_PERIOD_AGE_DAYS);
  const policies = [];
  for (const request of listPolicyRequests(certificateIds)) {
    const policy = await adminClient.post<Policy>('/policies', {
      ...request,
      period_start_day: Math.min(periodStart.getUTCDate(), 28),
    });
    if (policy.name === ALL_DEVICES_POLICY_NAME) {
      await adminClient.put(`/policies/${policy.id}/scope`, {
        includes_all_devices: true,
      });
    }
    policies.push(policy);
  }
  return policies;
}
