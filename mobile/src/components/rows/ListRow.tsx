import type { ReactNode } from 'react';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Turn it off for a row that acts at once and opens nothing. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  hasChevron = onPress !== undefined,
  isDisabled,
  ...contentProps
}: ListRowProps): ReactNode {
  return (
    <Touchable feedback="highlight" disabled={isDisabled} onPress={onPress}>
      <RowContent
        {...contentProps}
        control={
          hasChevron && <Icon name="chevron-forward" size={18} color="muted" />
        }
      />
    </Touchable>
  );
}
