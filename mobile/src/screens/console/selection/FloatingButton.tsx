import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { getFloatingStyle, useStyles, type Palette } from '../../../theme';

/** A button beside the search pill. */
export function FloatingButton(
  props: ComponentProps<typeof Button>,
): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.pill}>
      <Button {...props} isCompact />
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    // Opaque, so that rows do not show through the disabled button.
    pill: { ...getFloatingStyle(palette), flexDirection: 'row' },
  });
}
