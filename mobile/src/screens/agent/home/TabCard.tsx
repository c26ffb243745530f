import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/icons/Icon';
import { Divider } from '../../../components/rows/Divider';
import { ListRow } from '../../../components/rows/ListRow';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { getCardStyle, useStyles, type Palette } from '../../../theme';

interface TabCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
  children: ReactNode;
}

/** A summary of another tab, below a row that opens it. It fills the height of its column. */
export function TabCard({ children, ...headerProps }: TabCardProps): ReactNode {
  const styles = useStyles(createStyles);
  const { isWide } = useWindowLayout();
  return (
    <View style={styles.card}>
      <ListRow {...headerProps} isEmphasized />
      <Divider />
      <View style={[styles.content, isWide && styles.wideContent]}>
        {children}
      </View>
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    card: { ...getCardStyle(palette), flexGrow: 1, overflow: 'hidden' },
    content: { flexGrow: 1 },
    wideContent: { minHeight: 240 },
  });
}
