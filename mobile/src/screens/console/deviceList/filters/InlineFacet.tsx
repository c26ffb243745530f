import type { ReactNode } from 'react';
import { Section } from '../../../../components/cards/Section';
import { ChoiceChips } from '../../../../components/inputs/ChoiceChips';
import { isOptionSelected, type FilterOption } from './filterOptions';
import type { OptionChoice } from './OptionRow';

interface InlineFacetProps extends OptionChoice {
  label: string;
  options: FilterOption[];
}

/** Pressing the selected chip clears it. */
export function InlineFacet({
  label,
  options,
  selectedOption,
  onChange,
}: InlineFacetProps): ReactNode {
  const checkedOption = options.find(option =>
    isOptionSelected(option, selectedOption),
  );
  return (
    <Section title={label}>
      <ChoiceChips
        label={label}
        options={options.map(option => ({
          label: option.label,
          value: option,
        }))}
        value={checkedOption}
        onChange={option =>
          onChange(option === checkedOption ? undefined : option)
        }
      />
    </Section>
  );
}
