import type { ReactNode } from 'react';
import type { IconAction } from '../buttons/Action';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';
import { ScrollContent } from '../screen/ScrollContent';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction extends IconAction {
  subtitle?: string;
  isDestructive?: boolean;
}

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'onClose'> {
  actions: MenuAction[];
}

/** Closes before it runs an action, so the action can open a dialog or another sheet. */
export function MenuSheet({
  title,
  actions,
  onClose,
}: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        <RowGroup>
          {actions.map(({ label, onPress, ...rowProps }) => (
            <ListRow
              key={label}
              {...rowProps}
              title={label}
              hasChevron={false}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Sheet>
  );
}
