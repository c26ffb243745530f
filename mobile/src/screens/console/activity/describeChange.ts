import {
  CHANGED_SECRET_VALUE,
  type AuditChange,
  type CommandType,
} from '@tabard/contract';
import { formatCode } from '../../../utils/formatCode';
import { formatNumber } from '../../../utils/formatNumber';
import { formatDate, formatDateTime } from '../../../utils/formatTime';
import { ROLE_LABELS } from '../../../utils/roleLabels';
import { describeCommandType } from '../deviceDetail/commands/describeCommand';

/** For the parts of a field's path that `formatCode` would not spell as the forms do. */
const PATH_PART_LABELS: Record<string, string> = {
  wifi: 'Wi-Fi',
  vpn: 'VPN',
  eap: 'sign-in',
  ssid: 'network name',
  ssl: 'SSL',
  ca_cert_id: 'CA certificate',
  identity_cert_id: 'identity certificate',
  cert_ids: 'certificates',
  email: 'e-mail',
  display_name: 'name',
  min_passcode_len: 'minimum passcode length',
  min_ios_version: 'minimum iPadOS version',
  min_android_version: 'minimum Android version',
  home_limit_mb: 'home limit',
  roaming_limit_mb: 'roaming limit',
  home_mb: 'home data',
  roaming_mb: 'roaming data',
  location_interval_min: 'location interval',
  max_uses: 'maximum uses',
  expires_at: 'expires',
  includes_all_devices: 'all devices',
  force: 'retired at once',
};

/** By field, the labels of the values that are codes. */
const VALUE_LABELS: Record<string, Record<string, string>> = {
  'wifi.security': { open: 'Open' },
  'wifi.eap.method': { peap: 'PEAP', tls: 'EAP-TLS' },
  'mail.type': { imap: 'IMAP', exchange: 'Exchange' },
  role: ROLE_LABELS,
};

const IMPORT_COUNT_FIELD_PATTERN = /^(added|changed|unchanged|refused)$/;

/** The server stores each value as text, so a field's name gives its type. */
const VALUE_FORMATS: [
  fieldPattern: RegExp,
  formatText: (text: string) => string,
][] = [
  [
    /(^|\.)(is_\w+|includes_\w+|\w+_required|ssl|force|revoked)$/,
    text => (text === 'true' ? 'Yes' : 'No'),
  ],
  [/_mb$/, text => `${formatNumber(Number(text))} MB`],
  [/_min$/, text => `${text} min`],
  [/_at$/, formatDateTime],
  [/_date$/, formatDate],
  [/^(asset_state|priority)$/, formatCode],
  [/^command$/, text => describeCommandType(text as CommandType).title],
  [IMPORT_COUNT_FIELD_PATTERN, text => formatNumber(Number(text))],
];

interface ChangeDescription {
  label: string;
  /** Undefined for a first value and for a secret. */
  oldText: string | undefined;
  newText: string;
}

function formatField(field: string): string {
  return formatCode(
    field
      .split('.')
      .map(part => PATH_PART_LABELS[part] ?? part.replace(/^is_/, ''))
      .join(' '),
  );
}

function formatValue(field: string, text: string): string {
  const [, formatText] =
    VALUE_FORMATS.find(([pattern]) => pattern.test(field)) ?? [];
  if (formatText && text !== CHANGED_SECRET_VALUE) {
    return formatText(text);
  }
  return VALUE_LABELS[field]?.[text] ?? text;
}

export function isZeroImportCount({ field, new_value }: AuditChange): boolean {
  return IMPORT_COUNT_FIELD_PATTERN.test(field) && new_value === '0';
}

export function describeChange({
  field,
  old_value,
  new_value,
}: AuditChange): ChangeDescription {
  return {
    label: formatField(field),
    oldText: old_value === null ? undefined : formatValue(field, old_value),
    newText: new_value === null ? 'None' : formatValue(field, new_value),
  };
}
