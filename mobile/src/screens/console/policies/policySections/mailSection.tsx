import type { Policy } from '@tabard/contract';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { PAYLOAD_ICONS } from '../../../../components/device/payloadIcons';
import type { Option } from '../../../../components/inputs/Option';
import { Banner } from '../../../../components/status/Banner';
import { ChoiceField } from '../../../../forms/ChoiceField';
import { NumberField } from '../../../../forms/NumberField';
import { TextField } from '../../../../forms/TextField';
import { HOST_INPUT_PROPS, requireNumber } from './inputs';
import type { PolicyRequest, PolicySection } from './PolicySection';

const DEFAULT_IMAP_PORT = 993;
const MICROSOFT_365_SERVER = 'outlook.office365.com';

interface AccountValues {
  /** Microsoft 365 is Exchange on a fixed server. */
  service: NonNullable<Policy['mail']>['type'] | 'microsoft365';
  server: string;
  port: number | null;
  encryption: 'ssl' | 'none';
  outgoing_server: string;
  outgoing_port: number | null;
}

interface MailValues {
  mail: AccountValues;
}

const SERVICE_OPTIONS: Option<AccountValues['service']>[] = [
  { value: 'microsoft365', label: 'Microsoft 365' },
  { value: 'exchange', label: 'Exchange' },
  { value: 'imap', label: 'IMAP' },
];

const ENCRYPTION_OPTIONS: Option<AccountValues['encryption']>[] = [
  { value: 'ssl', label: 'SSL/TLS' },
  { value: 'none', label: 'None' },
];

const DEFAULT_ACCOUNT: AccountValues = {
  service: 'microsoft365',
  server: '',
  port: DEFAULT_IMAP_PORT,
  encryption: 'ssl',
  outgoing_server: '',
  outgoing_port: null,
};

export const mailSection: PolicySection<MailValues> = {
  label: 'Mail',
  icon: PAYLOAD_ICONS.mail,
  hint: 'Set up a work account',
  isEnabled: policy => policy.mail !== null,
  buildValues: storedPolicy => ({
    mail: { ...DEFAULT_ACCOUNT, ...readStoredAccount(storedPolicy?.mail) },
  }),
  buildRequest: ({ mail }) => ({ mail: buildAccountRequest(mail) }),
  textFields: [
    'mail.server',
    'mail.port',
    'mail.outgoing_server',
    'mail.outgoing_port',
  ],
  Fields: MailFields,
};

function readStoredAccount(mail?: Policy['mail']): Partial<AccountValues> {
  if (!mail) {
    return {};
  }
  if (mail.type === 'exchange') {
    return mail.server === MICROSOFT_365_SERVER
      ? { service: 'microsoft365' }
      : { service: 'exchange', server: mail.server };
  }
  return {
    service: 'imap',
    server: mail.server,
    port: mail.port,
    encryption: mail.ssl ? 'ssl' : 'none',
    outgoing_server: mail.outgoing_server ?? '',
    outgoing_port: mail.outgoing_port,
  };
}

function buildAccountRequest(mail: AccountValues): PolicyRequest['mail'] {
  switch (mail.service) {
    case 'microsoft365':
      return { type: 'exchange', server: MICROSOFT_365_SERVER };
    case 'exchange':
      return { type: 'exchange', server: mail.server };
    case 'imap':
      return {
        type: 'imap',
        server: mail.server,
        port: requireNumber(mail.port),
        ssl: mail.encryption === 'ssl',
        outgoing_server: mail.outgoing_server.trim() || null,
        outgoing_port: mail.outgoing_port,
      };
  }
}

function MailFields(): ReactNode {
  const form = useFormContext<MailValues>();
  const service = useWatch({ control: form.control, name: 'mail.service' });
  return (
    <>
      <ChoiceField
        form={form}
        name="mail.service"
        label="Service"
        hint="Employees enter their own address and password."
        options={SERVICE_OPTIONS}
      />
      {service === 'exchange' && (
        <TextField
          {...HOST_INPUT_PROPS}
          form={form}
          name="mail.server"
          label="Exchange server"
          hint="It must offer modern authentication (OAuth)."
        />
      )}
      {service === 'imap' && <ImapFields />}
      <Banner
        tone="info"
        message="Android cannot set up mail by itself. It shows employees the settings to type in."
      />
    </>
  );
}

function ImapFields(): ReactNode {
  const form = useFormContext<MailValues>();
  return (
    <>
      <TextField
        {...HOST_INPUT_PROPS}
        form={form}
        name="mail.server"
        label="Incoming server"
        nextField="mail.port"
      />
      <NumberField
        form={form}
        name="mail.port"
        label="Incoming port"
        nextField="mail.outgoing_server"
      />
      <TextField
        {...HOST_INPUT_PROPS}
        form={form}
        name="mail.outgoing_server"
        label="Outgoing server (optional)"
        placeholder="Same as incoming"
        nextField="mail.outgoing_port"
      />
      <NumberField
        form={form}
        name="mail.outgoing_port"
        label="Outgoing port (optional)"
        placeholder="587"
      />
      <ChoiceField
        form={form}
        name="mail.encryption"
        label="Encryption"
        options={ENCRYPTION_OPTIONS}
      />
    </>
  );
}
