import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFloatingStyle, useStyles, type Palette } from '../../theme';
import { IconButton, type IconButtonProps } from './IconButton';

/** A floating circle for one action, and a shared capsule for several. */
export function IconButtonGroup({
  actions,
}: {
  actions: IconButtonProps[];
}): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.capsule}>
      {actions.map(action => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    capsule: { ...getFloatingStyle(palette), flexDirection: 'row', padding: 1 },
  });
}
