import type { ActionItem } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ActionItemRow } from '../../../components/device/ActionItemRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import {
  ContentLayoutContext,
  useContentLayout,
} from '../../../components/screen/ContentLayoutContext';
import { EdgeFade } from '../../../components/screen/EdgeFade';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { ProgressBar } from '../../../components/status/ProgressBar';
import { AppText } from '../../../components/text/AppText';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { sizes, spacing } from '../../../theme';
import type { Setup } from './useSetup';

interface SetupLayoutProps {
  item: ActionItem;
  setup: Setup;
  buttons: ReactNode;
  children: ReactNode;
}

/** `buttons` stay in view while `children` scroll. On a tablet they follow the steps, not the bottom edge. */
export function SetupLayout({
  item,
  setup,
  buttons,
  children,
}: SetupLayoutProps): ReactNode {
  const { isWide, hasSidebar } = useWindowLayout();
  const paddingBottom = useBottomInset();
  const hasButtons = Boolean(buttons);
  const contentStyle = [
    useContentLayout().contentStyle,
    hasButtons && styles.contentAboveButtons,
  ];
  const isInstalled = item.state === 'installed';
  const isStretched = isInstalled || !(isWide || hasSidebar);
  return (
    <>
      <View style={[styles.body, isStretched && styles.stretched]}>
        <ContentLayoutContext value={{ heading: null, contentStyle }}>
          <ScrollContent>
            {setup.itemNumber > 0 && setup.itemCount > 1 && (
              <SetupProgress setup={setup} canSkip={!isInstalled} />
            )}
            {!hasSidebar && (
              <RowGroup>
                <ActionItemRow item={item} />
              </RowGroup>
            )}
            {children}
          </ScrollContent>
        </ContentLayoutContext>
        <EdgeFade edge="bottom" height={spacing.md} />
      </View>
      {hasButtons && (
        <View style={[styles.buttons, { paddingBottom }]}>{buttons}</View>
      )}
    </>
  );
}

function SetupProgress({
  setup,
  canSkip,
}: {
  setup: Setup;
  canSkip: boolean;
}): ReactNode {
  const { itemNumber, itemCount, installedCount, nextItem, openItem } = setup;
  return (
    <View style={styles.progress}>
      <AppText role="heading" variant="cardTitle">
        {itemNumber} of {itemCount}
      </AppText>
      <View style={styles.progressBar}>
        <ProgressBar
          label="Setup progress"
          tone="success"
          percent={(installedCount / itemCount) * 100}
        />
      </View>
      {canSkip && nextItem && (
        <Button
          label="Skip"
          variant="secondary"
          isCompact
          onPress={() => openItem(nextItem.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1 },
  stretched: { flexGrow: 1 },
  contentAboveButtons: { paddingBottom: spacing.md },
  buttons: { gap: spacing.sm, paddingTop: spacing.xs },
  progress: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xs,
  },
  progressBar: { flex: 1 },
});
