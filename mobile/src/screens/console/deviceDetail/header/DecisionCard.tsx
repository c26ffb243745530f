import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../../../components/buttons/ButtonRow';
import { Card } from '../../../../components/cards/Card';
import type { IconName } from '../../../../components/icons/Icon';
import { IconTile } from '../../../../components/icons/IconTile';
import { AppText } from '../../../../components/text/AppText';
import { useWindowLayout } from '../../../../hooks/useWindowLayout';
import { spacing, type Tone } from '../../../../theme';

interface DecisionCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Below the message. */
  details?: ReactNode;
  /** Compact buttons. */
  children: ReactNode;
}

export function DecisionCard({
  icon,
  tone = 'warning',
  title,
  message,
  details,
  children,
}: DecisionCardProps): ReactNode {
  const { isWide } = useWindowLayout();
  const buttons = <ButtonRow>{children}</ButtonRow>;
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText role="heading" variant="cardTitle" color={tone}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {message}
          </AppText>
        </View>
        {isWide && <View style={styles.trailingButtons}>{buttons}</View>}
      </View>
      {details}
      {!isWide && buttons}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  trailingButtons: { width: '40%' },
});
