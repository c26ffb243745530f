import { PAYLOAD_TYPE_LABELS, type Payload } from '@tabard/contract';
import { formatCode } from '../../utils/formatCode';
import type { RowContentProps } from '../rows/RowContent';
import { PAYLOAD_ICONS } from './payloadIcons';

export function describePayload({ type, subject }: Payload): RowContentProps {
  return {
    icon: PAYLOAD_ICONS[type] ?? 'document-outline',
    title: PAYLOAD_TYPE_LABELS[type] ?? formatCode(type),
    subtitle: subject,
  };
}
