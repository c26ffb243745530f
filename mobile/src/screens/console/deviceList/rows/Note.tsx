import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../../components/icons/Icon';
import { AppText } from '../../../../components/text/AppText';
import { spacing, type Tone } from '../../../../theme';

interface NoteProps {
  icon: IconName;
  tone: Tone;
  text: string;
  /** Further lines below `text`. */
  children?: ReactNode;
}

export function Note({ icon, tone, text, children }: NoteProps): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={tone} />
      <View style={styles.lines}>
        <AppText variant="caption" color={tone}>
          {text}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 6, marginTop: spacing.xs },
  lines: { flex: 1 },
});
