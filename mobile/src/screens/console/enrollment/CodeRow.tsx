import type { EnrollmentCode } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/rows/ListRow';
import { RowMetadata } from '../../../components/rows/RowMetadata';
import { ProgressBar } from '../../../components/status/ProgressBar';
import { StatusBadge } from '../../../components/status/StatusBadge';
import { AppText } from '../../../components/text/AppText';
import { useHasTableRows } from '../../../hooks/useHasTableRows';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/formatTime';
import {
  describeCodeAssignments,
  describeCodeUses,
  formatEnrollmentCode,
  getCodeStateBadge,
  getExpiryLabel,
} from './describeCode';

interface CodeRowProps {
  code: EnrollmentCode;
  onPress: (code: EnrollmentCode) => void;
}

export const CodeRow = memo(function CodeRowView({
  code,
  onPress,
}: CodeRowProps): ReactNode {
  const { isNarrow } = useWindowLayout();
  const isTable = useHasTableRows();
  const isActive = code.state === 'active';
  const badge = <StatusBadge {...getCodeStateBadge(code)} />;
  const uses = (
    <AppText variant="caption" color="secondary">
      {describeCodeUses(code)}
    </AppText>
  );
  const usesWithBar = (
    <View style={styles.uses}>
      {uses}
      {isActive && (
        <ProgressBar label="Uses" percent={(code.used / code.max_uses) * 100} />
      )}
    </View>
  );
  const expiry = (
    <AppText variant="caption" color="muted">
      {getExpiryLabel(code)} {formatDate(code.expires_at)}
    </AppText>
  );
  return (
    <ListRow
      icon={isNarrow ? undefined : 'qr-code-outline'}
      iconTone={isActive ? 'success' : undefined}
      title={formatEnrollmentCode(code)}
      subtitle={describeCodeAssignments(code)}
      numberOfLines={2}
      isEmphasized={isActive}
      columns={isTable ? [usesWithBar, expiry, badge] : undefined}
      onPress={() => onPress(code)}
    >
      {!isTable && (
        <>
          {expiry}
          <RowMetadata>
            {badge}
            {uses}
          </RowMetadata>
        </>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  uses: { gap: spacing.xs, paddingRight: spacing.lg },
});
