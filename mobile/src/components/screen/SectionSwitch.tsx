import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../inputs/SegmentedControl';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme';
import { TAB_SECTIONS, type TabSection } from '../../routing/tabSections';
import { useAppNavigation } from '../../routing/useAppNavigation';

export function SectionSwitch({ section }: { section: TabSection }): ReactNode {
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.container, hasLargeText && styles.wideContainer]}>
      <SegmentedControl
        options={TAB_SECTIONS}
        value={section}
        onChange={nextSection =>
          navigation.navigate(
            nextSection === 'agent' ? 'HomeTab' : 'DeviceListTab',
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 200, paddingHorizontal: spacing.xxs },
  wideContainer: { maxWidth: 250 },
});
