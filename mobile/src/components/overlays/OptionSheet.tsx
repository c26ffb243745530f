import type { ReactNode } from 'react';
import type { Option } from '../inputs/Option';
import { ChoiceRow } from '../rows/ChoiceRow';
import { RowGroup } from '../rows/RowGroup';
import { ScrollContent } from '../screen/ScrollContent';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'title' | 'onClose'
> {
  options: readonly Option<Value>[];
  value: NoInfer<Value>;
  onSelect: (value: NoInfer<Value>) => void;
}

/** One choice among a few fixed options. It closes before it calls `onSelect`. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        <RowGroup>
          {options.map(option => (
            <ChoiceRow
              key={option.label}
              role="radio"
              title={option.label}
              isChecked={option.value === value}
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Sheet>
  );
}
