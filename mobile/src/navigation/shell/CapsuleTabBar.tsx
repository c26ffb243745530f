import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/icons/Icon';
import {
  CountBadge,
  formatLabelWithCount,
} from '../../components/icons/CountBadge';
import { AppText } from '../../components/text/AppText';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  FITTED_TEXT_PROPS,
  getFloatingStyle,
  maxWidths,
  radii,
  sizes,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';
import { useTabItems, type TabItem } from './useTabItems';

/** On a phone, five larger labels would touch each other. */
const PHONE_LABEL_PROPS = { ...FITTED_TEXT_PROPS, maxFontSizeMultiplier: 1.1 };

/** The current section's tabs. Hidden while a screen is pushed or the keyboard is open. */
export function CapsuleTabBar(props: BottomTabBarProps): ReactNode {
  const styles = useStyles(createStyles);
  const items = useTabItems(props);
  const bottom = useBottomInset();
  const paddingHorizontal = useWindowLayout().isNarrow
    ? spacing.sm
    : spacing.lg;
  const isKeyboardVisible = useIsKeyboardVisible();
  const stackIndex = props.state.routes[props.state.index]?.state?.index ?? 0;
  const isHidden = stackIndex > 0 || isKeyboardVisible;
  const section = items.find(item => item.isSelected)?.section;
  if (isHidden) {
    return null;
  }
  return (
    <View style={[styles.container, { bottom, paddingHorizontal }]}>
      <View role="tablist" style={styles.capsule}>
        {items
          .filter(item => item.section === section)
          .map(item => (
            <CapsuleTab key={item.name} {...item} />
          ))}
      </View>
    </View>
  );
}

function CapsuleTab({
  label,
  icon,
  count,
  isSelected,
  onPress,
}: TabItem): ReactNode {
  const styles = useStyles(createStyles);
  const { isWide } = useWindowLayout();
  const opacity = useAnimatedNumber(isSelected ? 1 : 0);
  const color = isSelected ? 'default' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={formatLabelWithCount(label, count)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.selection, { opacity }]}
      />
      <View>
        <Icon name={icon} size={22} color={color} />
        <View style={styles.count}>
          <CountBadge count={count} />
        </View>
      </View>
      <AppText
        {...(isWide ? FITTED_TEXT_PROPS : PHONE_LABEL_PROPS)}
        variant="badge"
        color={color}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    container: {
      position: 'absolute',
      left: 0,
      right: 0,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    capsule: {
      ...getFloatingStyle(palette),
      width: '100%',
      maxWidth: maxWidths.sheet,
      height: sizes.tabBar,
      flexDirection: 'row',
      padding: spacing.xs,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: sizes.floatingControl,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selection: { borderRadius: radii.pill, backgroundColor: palette.pressed },
    count: {
      position: 'absolute',
      top: -4,
      left: 16,
      width: 36,
      alignItems: 'flex-start',
    },
  });
}
