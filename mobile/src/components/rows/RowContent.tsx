import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tone } from '../../theme';
import type { IconName } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { BreakableText } from '../text/BreakableText';

export interface RowContentProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  iconTone?: Tone;
  /** In place of `icon`: an avatar or an unread dot. */
  leading?: ReactNode;
  /** Cells of equal width after the title, which make a table of a list in a wide window. */
  columns?: ReactNode[];
  trailing?: ReactNode;
  /** Truncates the title and the subtitle, which otherwise wrap. */
  numberOfLines?: number;
  isEmphasized?: boolean;
  isDestructive?: boolean;
  /** Below the subtitle. */
  children?: ReactNode;
}

/** The layout that list, switch and choice rows share. `control` shows what a press does. */
export function RowContent({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  columns,
  trailing,
  numberOfLines,
  isEmphasized,
  isDestructive,
  children,
  control,
}: RowContentProps & { control: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      {icon && (
        <IconTile icon={icon} tone={isDestructive ? 'danger' : iconTone} />
      )}
      <View style={styles.texts}>
        <BreakableText
          variant={isEmphasized ? 'button' : 'row'}
          color={isDestructive ? 'danger' : 'default'}
          numberOfLines={numberOfLines}
        >
          {title}
        </BreakableText>
        {Boolean(subtitle) && (
          <BreakableText
            variant="caption"
            color="muted"
            numberOfLines={numberOfLines}
          >
            {subtitle}
          </BreakableText>
        )}
        {children}
      </View>
      {columns?.map((cell, index) => (
        <View key={index} style={styles.column}>
          {cell}
        </View>
      ))}
      {trailing}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 3, gap: spacing.xxs },
  column: { flex: 2, gap: spacing.xxs },
});
