import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getCardStyle, spacing, useStyles, type Palette } from '../../theme';
import type { IconName } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { AppText } from '../text/AppText';

/** At the default text size. Below this width, `trailing` wraps below the title. */
const MIN_TITLE_WIDTH = 108;

interface CardProps {
  title?: string;
  subtitle?: ReactNode;
  icon?: IconName;
  /** At the end of the title line. */
  trailing?: ReactNode;
  /** Fills the height of its parent. */
  isStretched?: boolean;
  children?: ReactNode;
}

export function Card({
  title,
  subtitle,
  icon,
  trailing,
  isStretched,
  children,
}: CardProps): ReactNode {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.card, isStretched && styles.stretched]}>
      {title !== undefined && (
        <View style={styles.header}>
          {icon && <IconTile icon={icon} />}
          <View
            style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
          >
            <AppText role="heading" variant="cardTitle">
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption" color="muted">
                {subtitle}
              </AppText>
            )}
          </View>
          {trailing}
        </View>
      )}
      {children}
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    card: {
      ...getCardStyle(palette),
      padding: spacing.lg,
      gap: spacing.cardGap,
    },
    stretched: { flexGrow: 1 },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.md,
    },
    titles: { flexGrow: 1, flexShrink: 1 },
  });
}
