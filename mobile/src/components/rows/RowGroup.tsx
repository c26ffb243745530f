import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCardStyle, useStyles, type Palette } from '../../theme';
import { Section, type SectionProps } from '../cards/Section';
import { Divider } from './Divider';

/** A card of rows, with a divider between its direct children. */
export function RowGroup({
  children,
  ...sectionProps
}: SectionProps): ReactNode {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section {...sectionProps}>
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Section>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    card: { ...getCardStyle(palette), overflow: 'hidden' },
  });
}
