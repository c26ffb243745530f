import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Wordmark } from '../../components/brand/Wordmark';
import { Touchable } from '../../components/buttons/Touchable';
import { Avatar } from '../../components/icons/Avatar';
import { Icon } from '../../components/icons/Icon';
import { RowContent } from '../../components/rows/RowContent';
import { useSignedInSession } from '../../context/SessionContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { sizes, spacing, useStyles, type Palette } from '../../theme';
import { TAB_SECTIONS } from '../../routing/tabSections';
import { SidebarGroup } from './SidebarGroup';
import { useTabItems } from './useTabItems';

export function Sidebar(props: BottomTabBarProps): ReactNode {
  const { insets, navigation } = props;
  const styles = useStyles(createStyles);
  const items = useTabItems(props);
  const { account } = useSignedInSession();
  const hasLargeText = useHasLargeText();

  function openAccount(): void {
    const selectedTab = items.find(item => item.isSelected);
    if (selectedTab) {
      navigation.navigate(selectedTab.name, { screen: 'Account' });
    }
  }

  return (
    <View
      style={[
        styles.sidebar,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      <View style={styles.brand}>
        <Wordmark />
      </View>
      <ScrollView contentContainerStyle={styles.groups}>
        {TAB_SECTIONS.map(section => (
          <SidebarGroup
            key={section.value}
            label={section.label}
            items={items.filter(item => item.section === section.value)}
          />
        ))}
      </ScrollView>
      <Touchable
        aria-label="Account"
        feedback="highlight"
        onPress={openAccount}
        style={styles.account}
      >
        <RowContent
          leading={
            !hasLargeText && (
              <Avatar name={account.display_name} size={sizes.touchTarget} />
            )
          }
          title={account.display_name}
          subtitle={account.organisation.name}
          numberOfLines={1}
          isEmphasized
          control={<Icon name="settings-outline" color="muted" />}
        />
      </Touchable>
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    sidebar: { width: sizes.sidebar, backgroundColor: palette.sidebar },
    brand: {
      height: sizes.header,
      justifyContent: 'center',
      marginTop: spacing.sm,
      paddingHorizontal: spacing.xl,
    },
    groups: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
    account: {
      paddingHorizontal: spacing.xs,
      borderTopWidth: 1,
      borderColor: palette.selected,
    },
  });
}
