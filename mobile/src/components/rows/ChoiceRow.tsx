import type { ReactNode } from 'react';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { RowContent, type RowContentProps } from './RowContent';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

interface ChoiceRowProps extends RowContentProps {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  ...contentProps
}: ChoiceRowProps): ReactNode {
  const indicator = isChecked ? (
    <Icon name={ICONS[role].checked} size={24} />
  ) : (
    <Icon name={ICONS[role].unchecked} size={24} color="muted" />
  );
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      feedback="highlight"
      onPress={onPress}
    >
      <RowContent {...contentProps} control={indicator} />
    </Touchable>
  );
}
