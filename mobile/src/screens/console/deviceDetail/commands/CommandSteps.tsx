import type { Command } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../../components/text/AppText';
import { radii, spacing, usePalette } from '../../../../theme';
import { listCommandSteps } from './describeCommand';

const MIN_STEP_WIDTH = 64;

export function CommandSteps({ command }: { command: Command }): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.steps}>
      {listCommandSteps(command).map(({ label, text, isReached }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${text}`}
          style={[styles.step, { flexBasis: MIN_STEP_WIDTH * fontScale }]}
        >
          <View
            style={[
              styles.bar,
              {
                backgroundColor: isReached
                  ? palette.text.muted
                  : palette.border,
              },
            ]}
          />
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <AppText variant="caption" color={isReached ? 'default' : 'muted'}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  step: { flexGrow: 1 },
  bar: { height: 3, marginVertical: spacing.xs, borderRadius: radii.pill },
});
