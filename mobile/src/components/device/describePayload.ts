import { PAYLOAD_TYPE_LABELS, type Payload } from '@tabard/contract';
import type { RowContentProps } from '../rows/RowContent';
import { PAYLOAD_ICONS } from './payloadIcons';

export function describePayload({ type, subject }: Payload): RowContentProps {
  return {
    icon: PAYLOAD_ICONS[type],
    title: PAYLOAD_TYPE_LABELS[type],
    subtitle: subject,
  };
}
