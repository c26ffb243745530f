import type { ReactNode } from 'react';
import { AppText } from '../../../../components/text/AppText';
import { useNow } from '../../../../hooks/useNow';
import { formatRelativeTime } from '../../../../utils/formatTime';

export function LastSeenText({ timestamp }: { timestamp: string }): ReactNode {
  const relativeTime = formatRelativeTime(timestamp, useNow());
  return (
    <AppText
      aria-label={`Last seen ${relativeTime}`}
      variant="caption"
      color="muted"
      align="right"
    >
      {relativeTime}
    </AppText>
  );
}
