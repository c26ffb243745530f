import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../theme';
import { Icon } from '../icons/Icon';
import { CountBadge, formatLabelWithCount } from '../icons/CountBadge';
import type { IconAction } from './Action';
import { Touchable } from './Touchable';

export interface IconButtonProps extends IconAction {
  count?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  count = 0,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={formatLabelWithCount(label, count)}
      feedback="highlight"
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={21} />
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
