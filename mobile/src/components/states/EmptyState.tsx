import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import type { Action } from '../buttons/Action';
import { Button } from '../buttons/Button';
import type { IconName } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { AppText } from '../text/AppText';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what happens next, or what to do. */
  description: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone,
  title,
  description,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View style={styles.texts}>
        <AppText variant="cardTitle" align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {description}
        </AppText>
      </View>
      {action && <Button {...action} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { maxWidth: 320, gap: spacing.xs },
});
