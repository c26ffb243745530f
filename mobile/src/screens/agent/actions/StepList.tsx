import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { RowGroup } from '../../../components/rows/RowGroup';
import { AppText } from '../../../components/text/AppText';
import { useServices } from '../../../context/ServicesContext';
import type { InstallGuide } from '../../../payloads/InstallGuide';
import { radii, spacing, useStyles, type Palette } from '../../../theme';
import { useSettingsLauncher } from '../useSettingsLauncher';

const NUMBER_SIZE = 26;

export function StepList({ guide }: { guide: InstallGuide }): ReactNode {
  const styles = useStyles(createStyles);
  const { payloadInstaller } = useServices();
  const launchSettings = useSettingsLauncher();
  return (
    <RowGroup title="Steps" footnote={guide.note}>
      {guide.steps.map(({ text, link }, index) => (
        <View key={text} style={styles.step}>
          <View style={styles.number}>
            <AppText
              variant="label"
              color="inverse"
              maxFontSizeMultiplier={1.3}
            >
              {index + 1}
            </AppText>
          </View>
          <View style={styles.instruction}>
            <AppText variant="row">{text}</AppText>
            {link && (
              <Button
                label={link.label}
                icon="open-outline"
                variant="secondary"
                isCompact
                onPress={() =>
                  launchSettings(() => link.openSettings(payloadInstaller))
                }
              />
            )}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    step: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.cardGap,
    },
    number: {
      width: NUMBER_SIZE,
      height: NUMBER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: palette.primary,
    },
    instruction: {
      flex: 1,
      alignItems: 'flex-start',
      gap: spacing.md,
      paddingTop: spacing.xxs,
    },
  });
}
