import type { ReactNode } from 'react';
import { usePalette } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  onLongPress?: () => void;
  /** Turn it off for a row that acts at once and opens nothing. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** The row's content is open in the pane beside its list. */
  isSelected?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  onPress,
  onLongPress,
  hasChevron = onPress !== undefined,
  isDisabled,
  isSelected,
  'aria-label': label,
  ...contentProps
}: ListRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      feedback="highlight"
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      style={isSelected && { backgroundColor: palette.pressed }}
    >
      <RowContent
        {...contentProps}
        control={
          hasChevron && <Icon name="chevron-forward" size={18} color="muted" />
        }
      />
    </Touchable>
  );
}
