import type { ActionItem } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ActionItemRow } from '../../../components/device/ActionItemRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { SplitPanes } from '../../../components/screen/SplitPanes';
import { ProgressBar } from '../../../components/status/ProgressBar';
import { AppText } from '../../../components/text/AppText';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { sortInSetupOrder } from '../../../payloads/setupOrder';
import { sizes, spacing } from '../../../theme';
import { ActionGroup, LIST_PANE_WIDTH } from './ActionGroup';
import type { Setup } from './useSetup';

interface SetupLayoutProps {
  item: ActionItem;
  allItems: ActionItem[];
  setup: Setup;
  buttons: ReactNode;
  children: ReactNode;
}

/**
 * A landscape tablet lists the items beside `children`. A portrait tablet has room for every step,
 * so its `buttons` follow them. Elsewhere they stay at the bottom edge.
 */
export function SetupLayout({
  item,
  allItems,
  setup,
  buttons,
  children,
}: SetupLayoutProps): ReactNode {
  const { isWide, hasSidebar } = useWindowLayout();
  const hasInlineButtons = isWide && !hasSidebar;
  return (
    <Screen
      title="Setup"
      width={hasSidebar ? 'wide' : 'text'}
      footer={
        !hasInlineButtons &&
        buttons && (
          <View style={[styles.footer, hasSidebar && styles.besideList]}>
            {buttons}
          </View>
        )
      }
    >
      <SplitPanes
        leftWidth={LIST_PANE_WIDTH}
        left={
          hasSidebar && (
            <ScrollContent>
              <ActionGroup
                items={sortInSetupOrder(allItems)}
                selectedId={item.id}
                onOpen={setup.openItem}
              />
            </ScrollContent>
          )
        }
        right={
          <ScrollContent>
            {setup.itemNumber > 0 && setup.itemCount > 1 && (
              <SetupProgress
                setup={setup}
                canSkip={item.state !== 'installed'}
              />
            )}
            {!hasSidebar && (
              <RowGroup>
                <ActionItemRow item={item} />
              </RowGroup>
            )}
            {children}
            {hasInlineButtons && buttons}
          </ScrollContent>
        }
      />
    </Screen>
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
  footer: { gap: spacing.sm },
  besideList: { marginLeft: LIST_PANE_WIDTH + spacing.cardGap },
  progress: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xs,
  },
  progressBar: { flex: 1 },
});
