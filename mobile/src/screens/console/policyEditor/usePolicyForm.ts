import type { Policy, PolicyInput } from '@tabard/contract';
import type { FieldPath } from 'react-hook-form';
import { useSchemaForm, type Form } from '../../../forms/useSchemaForm';
import { buildPolicyFormSchema } from './policyFormSchema';
import {
  buildPolicyFormValues,
  type PolicyFormValues,
} from './policyFormValues';

const TEXT_FIELDS_IN_SCREEN_ORDER: FieldPath<PolicyFormValues>[] = [
  'name',
  'min_passcode_len',
  'wifi.ssid',
  'wifi.password',
  'mail.server',
  'mail.port',
  'mail.outgoing_server',
  'mail.outgoing_port',
  'vpn.server',
  'vpn.remote_identifier',
  'vpn.local_identifier',
  'vpn.shared_secret',
  'home_limit_mb',
  'roaming_limit_mb',
  'period_start_day',
  'location_interval_min',
];

export function usePolicyForm(
  storedPolicy?: Policy,
): Form<PolicyFormValues, PolicyInput> {
  const form = useSchemaForm(
    buildPolicyFormSchema(storedPolicy),
    buildPolicyFormValues(storedPolicy),
  );
  // A failed submit focuses the first invalid field in registration order,
  // which would otherwise be the order in which the sections were switched on.
  TEXT_FIELDS_IN_SCREEN_ORDER.forEach(name => form.register(name));
  return form;
}
