import type { ComplianceReason } from '@tabard/contract';
import type { ReactNode } from 'react';
import {
  REASON_ICONS,
  REASON_TONES,
} from '../../../../components/compliance/reasonCodes';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { AppText } from '../../../../components/text/AppText';
import { useNow } from '../../../../hooks/useNow';
import { formatDateTime, formatDuration } from '../../../../utils/formatTime';

export function ReasonGroup({
  reasons,
}: {
  reasons: ComplianceReason[];
}): ReactNode {
  const nowMs = useNow();
  return (
    <RowGroup title="Compliance">
      {reasons.length === 0 && (
        <ListRow
          icon="checkmark"
          iconTone="success"
          title="No compliance issues"
          subtitle="Nothing is overdue or waiting."
        />
      )}
      {reasons.map(
        ({ code, message, remediation, started_at, action_item_id }) => (
          <ListRow
            key={action_item_id ?? code}
            icon={REASON_ICONS[code]}
            iconTone={REASON_TONES[code]}
            title={message}
            subtitle={remediation}
          >
            <AppText variant="label" color={REASON_TONES[code]}>
              Since {formatDateTime(started_at)} ·{' '}
              {formatDuration(started_at, nowMs)}
            </AppText>
          </ListRow>
        ),
      )}
    </RowGroup>
  );
}
