import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatRelativeTime, type Timestamp } from '../../utils/formatTime';

/** "12 min ago", updated as time passes. It inherits the style of the text around it. */
export function RelativeTime({
  timestamp,
}: {
  timestamp: Timestamp;
}): ReactNode {
  const nowMs = useNow();
  return <Text>{formatRelativeTime(timestamp, nowMs)}</Text>;
}
