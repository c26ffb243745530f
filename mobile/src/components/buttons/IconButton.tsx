import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, sizes, usePalette } from '../../theme';
import { Icon } from '../icons/Icon';
import { CountBadge, formatLabelWithCount } from '../icons/CountBadge';
import type { IconAction } from './Action';
import { Touchable } from './Touchable';

export interface IconButtonProps extends IconAction {
  count?: number;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  isLoading,
  count = 0,
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={formatLabelWithCount(label, count)}
      feedback="highlight"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator color={palette.text.default} />
      ) : (
        <Icon name={icon} size={21} />
      )}
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  count: { position: 'absolute', top: 1, right: 1 },
});
