import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { RowGroup } from '../../../components/rows/RowGroup';
import { AppText } from '../../../components/text/AppText';
import { useServices } from '../../../context/ServicesContext';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import type { InstallGuide } from '../../../payloads/InstallGuide';
import { spacing } from '../../../theme';
import { useSettingsLauncher } from '../useSettingsLauncher';
import { StepDrawing } from './StepDrawing';

const PHONE_DRAWING_WIDTH = 132;
const MAX_PHONE_DRAWING_WIDTH = 240;
/** On a tablet, the steps share the height, so a short guide has larger drawings. */
const TABLET_DRAWING_WIDTHS = {
  landscape: { shortGuide: 200, longGuide: 140 },
  portrait: { shortGuide: 320, longGuide: 186 },
};
const MAX_SHORT_GUIDE_STEP_COUNT = 3;
/** At the default text size. Below this width, the text moves below its drawing. */
const MIN_TEXT_WIDTH = 140;

interface StepListProps {
  title?: string;
  guide: InstallGuide;
  /** Shows the buttons that open the system's settings. */
  hasLinks?: boolean;
}

function useDrawingWidth({ steps }: InstallGuide): number {
  const { isWide, hasSidebar } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const hasPhoneWidth = hasSidebar ? hasLargeText : !isWide;
  if (hasPhoneWidth) {
    return Math.min(PHONE_DRAWING_WIDTH * fontScale, MAX_PHONE_DRAWING_WIDTH);
  }
  const widths = TABLET_DRAWING_WIDTHS[hasSidebar ? 'landscape' : 'portrait'];
  return steps.length <= MAX_SHORT_GUIDE_STEP_COUNT
    ? widths.shortGuide
    : widths.longGuide;
}

export function StepList({ title, guide, hasLinks }: StepListProps): ReactNode {
  const { payloadInstaller } = useServices();
  const launchSettings = useSettingsLauncher();
  const drawingWidth = useDrawingWidth(guide);
  const { fontScale } = useWindowDimensions();
  return (
    <RowGroup title={title} footnote={guide.note}>
      {guide.steps.map(({ text, scene, target, link }, index) => (
        <View key={text} style={styles.step}>
          <StepDrawing scene={scene} target={target} width={drawingWidth} />
          <View
            style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
          >
            <AppText variant="label" color="muted">
              Step {index + 1}
            </AppText>
            <AppText variant="row">{text}</AppText>
            {link && hasLinks && (
              <View style={styles.link}>
                <Button
                  label={link.label}
                  icon="open-outline"
                  variant="secondary"
                  isCompact
                  onPress={() =>
                    launchSettings(() => link.openSettings(payloadInstaller))
                  }
                />
              </View>
            )}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    padding: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  link: { alignItems: 'flex-start', paddingTop: spacing.sm },
});
