import type { ComplianceReason } from '@tabard/contract';
import type { ReactNode } from 'react';
import { describeReasonCode } from '../../../../components/compliance/reasonCodes';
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
      {reasons.map(({ code, message, remediation, started_at }, index) => {
        const { icon, tone } = describeReasonCode(code);
        return (
          <ListRow
            key={index}
            icon={icon}
            iconTone={tone}
            title={message}
            subtitle={remediation}
          >
            <AppText variant="label" color={tone}>
              Since {formatDateTime(started_at)} ·{' '}
              {formatDuration(started_at, nowMs)}
            </AppText>
          </ListRow>
        );
      })}
    </RowGroup>
  );
}
