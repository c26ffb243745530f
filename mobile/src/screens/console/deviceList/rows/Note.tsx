import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CodeDescription } from '../../../../components/compliance/reasonCodes';
import { Icon } from '../../../../components/icons/Icon';
import { AppText } from '../../../../components/text/AppText';
import { spacing } from '../../../../theme';

interface NoteProps extends CodeDescription {
  numberOfLines?: number;
  /** Further lines below `label`. */
  children?: ReactNode;
}

export function Note({
  icon,
  tone,
  label,
  numberOfLines,
  children,
}: NoteProps): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={tone} />
      <View style={styles.lines}>
        <AppText variant="caption" color={tone} numberOfLines={numberOfLines}>
          {label}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 6, marginTop: spacing.xxs },
  lines: { flex: 1 },
});
