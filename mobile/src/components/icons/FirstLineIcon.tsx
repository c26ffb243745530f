import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { typography, type TextVariant } from '../../theme';
import { Icon } from './Icon';

interface FirstLineIconProps extends ComponentProps<typeof Icon> {
  textVariant: TextVariant;
}

/** Centred on the first line of the text beside it, at every text size. */
export function FirstLineIcon({
  textVariant,
  ...iconProps
}: FirstLineIconProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const minHeight = typography[textVariant].lineHeight * fontScale;
  return (
    <View style={[styles.line, { minHeight }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'flex-start', justifyContent: 'center' },
});
