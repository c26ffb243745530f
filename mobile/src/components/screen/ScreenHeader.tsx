import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import type { IconAction } from '../buttons/Action';
import type { IconButtonProps } from '../buttons/IconButton';
import { IconButtonGroup } from '../buttons/IconButtonGroup';
import { AppText } from '../text/AppText';
import { AccountButton } from './AccountButton';
import { SectionSwitch } from './SectionSwitch';
import { useScreenChrome } from './useScreenChrome';

export interface ScreenHeaderProps {
  title: string;
  /** At most two fit on the smallest phone. */
  actions?: IconButtonProps[];
  /** Ends a mode, such as selection. It replaces the back button, the avatar and the section switch. */
  leadingAction?: IconAction;
}

export function ScreenHeader({
  title,
  actions = [],
  leadingAction,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { hasBackButton, hasTabBar, isBesideSidebar, switchableSection } =
    useScreenChrome();
  const backAction: IconAction = {
    icon: 'chevron-back',
    label: 'Back',
    onPress: navigation.goBack,
  };

  const leading =
    leadingAction || hasBackButton ? (
      <IconButtonGroup actions={[leadingAction ?? backAction]} />
    ) : (
      hasTabBar && <AccountButton />
    );
  const trailing = actions.length > 0 && <IconButtonGroup actions={actions} />;
  const heading = (
    <AppText
      role="heading"
      variant={isBesideSidebar ? 'display' : 'header'}
      align={isBesideSidebar ? undefined : 'center'}
      numberOfLines={2}
      maxFontSizeMultiplier={1.5}
    >
      {title}
    </AppText>
  );

  if (isBesideSidebar) {
    return (
      <View style={[styles.header, styles.paneHeader]}>
        {leading}
        <View style={styles.paneTitle}>{heading}</View>
        {trailing}
      </View>
    );
  }
  // Equal sides centre the title. The leading side shrinks first when the title needs the width.
  const sideWidth =
    sizes.control + Math.max(actions.length - 1, 0) * sizes.touchTarget;
  return (
    <View style={styles.header}>
      <View style={[styles.leading, { width: sideWidth }]}>{leading}</View>
      <View style={styles.center}>
        {switchableSection && !leadingAction ? (
          <SectionSwitch section={switchableSection} />
        ) : (
          heading
        )}
      </View>
      <View style={[styles.trailing, { width: sideWidth }]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  paneHeader: { gap: spacing.sm, marginTop: spacing.sm },
  paneTitle: { flex: 1, paddingHorizontal: spacing.xs },
  leading: {
    flexShrink: 100,
    minWidth: sizes.control,
    alignItems: 'flex-start',
  },
  center: { flexGrow: 1, flexShrink: 1, flexBasis: 200, alignItems: 'center' },
  trailing: { alignItems: 'flex-end' },
});
