import type { ReactNode } from 'react';
import { Button } from '../../../../components/buttons/Button';
import { Sheet } from '../../../../components/overlays/Sheet';
import type { Facet } from './facets';
import { MemberOptions } from './MemberOptions';
import type { OptionChoice } from './OptionRow';
import { GroupOptions, PolicyOptions } from './RecordOptions';
import { SummaryOptions } from './SummaryOptions';
import type { DeviceFilters } from './useDeviceFilters';

interface FacetSheetProps {
  facet: Facet;
  filters: DeviceFilters;
  onClose: () => void;
}

/** The options of one facet. Choosing one closes the sheet. */
export function FacetSheet({
  facet: { key, label, listOptions },
  filters,
  onClose,
}: FacetSheetProps): ReactNode {
  const choice: OptionChoice = {
    selectedOption: filters.selectedOptions[key],
    onChange(option) {
      filters.setOption(key, option);
      onClose();
    },
  };
  return (
    <Sheet
      title={label}
      isFullHeight={key === 'user_id'}
      onClose={onClose}
      footer={
        choice.selectedOption && (
          <Button
            label="Clear"
            variant="secondary"
            onPress={() => choice.onChange(undefined)}
          />
        )
      }
    >
      {listOptions && <SummaryOptions listOptions={listOptions} {...choice} />}
      {key === 'group_id' && <GroupOptions {...choice} />}
      {key === 'policy_id' && <PolicyOptions {...choice} />}
      {key === 'user_id' && <MemberOptions {...choice} />}
    </Sheet>
  );
}
