import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconAction } from '../../../components/buttons/Action';
import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/icons/Icon';
import { AppText } from '../../../components/text/AppText';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import {
  FITTED_TEXT_PROPS,
  radii,
  sizes,
  spacing,
  useStyles,
  type Palette,
} from '../../../theme';

interface FleetLinksProps {
  /** Puts each icon above its label. */
  isStacked?: boolean;
}

/** The screens that Devices leads to. */
export function FleetLinks({ isStacked }: FleetLinksProps): ReactNode {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const links: IconAction[] = [
    {
      icon: 'stats-chart-outline',
      label: 'Overview',
      onPress: () => navigation.push('FleetOverview'),
    },
    {
      icon: 'pricetags-outline',
      label: 'Assets',
      onPress: () => navigation.push('Assets'),
    },
    {
      icon: 'time-outline',
      label: 'Activity',
      onPress: () => navigation.push('Activity'),
    },
  ];
  return (
    <View style={styles.links}>
      {links.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={[styles.link, isStacked && styles.stackedLink]}
        >
          <Icon name={icon} size={isStacked ? 20 : 16} />
          <AppText {...FITTED_TEXT_PROPS} variant="label">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    links: {
      flexGrow: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
    },
    link: {
      flexGrow: 1,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      padding: spacing.sm,
      borderRadius: radii.button,
      backgroundColor: palette.pressed,
    },
    stackedLink: { minWidth: 76, flexDirection: 'column' },
  });
}
