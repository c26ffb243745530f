import type { ReactNode } from 'react';
import { StatusBadge } from './StatusBadge';

export function UrgentBadge(): ReactNode {
  return <StatusBadge label="Urgent" tone="danger" icon="megaphone" />;
}
