import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { ProgressBar } from '../../../components/status/ProgressBar';
import { useImportProgress } from '../../../queries/imports';
import { usePalette } from '../../../theme';
import { formatNumber } from '../../../utils/formatNumber';

/** Polls the server while it is mounted. */
export function ImportProgressCard({ title }: { title: string }): ReactNode {
  const palette = usePalette();
  const progress = useImportProgress();
  const isCounted = progress !== null && progress.total_count > 0;
  return (
    <Card
      title={title}
      subtitle={
        isCounted
          ? `${progress.label}: ${formatNumber(progress.done_count)} of ${formatNumber(progress.total_count)}`
          : (progress?.label ?? 'Sending the file')
      }
      trailing={<ActivityIndicator color={palette.text.muted} />}
    >
      <ProgressBar
        label={title}
        percent={
          isCounted ? (progress.done_count / progress.total_count) * 100 : 0
        }
      />
    </Card>
  );
}
