import type { ReactNode } from 'react';
import { ChoiceRow } from '../../../../components/rows/ChoiceRow';
import { AppText } from '../../../../components/text/AppText';
import { formatNumber } from '../../../../utils/formatNumber';
import { isOptionSelected, type FilterOption } from './filterOptions';

/** The state of one facet. */
export interface OptionChoice {
  selectedOption: FilterOption | undefined;
  onChange: (option: FilterOption | undefined) => void;
}

interface OptionRowProps extends OptionChoice {
  option: FilterOption;
  subtitle?: string;
}

export function OptionRow({
  option,
  subtitle,
  selectedOption,
  onChange,
}: OptionRowProps): ReactNode {
  return (
    <ChoiceRow
      role="radio"
      title={option.label}
      subtitle={subtitle}
      numberOfLines={2}
      trailing={
        option.count !== undefined && (
          <AppText color="muted">{formatNumber(option.count)}</AppText>
        )
      }
      isChecked={isOptionSelected(option, selectedOption)}
      onPress={() => onChange(option)}
    />
  );
}
