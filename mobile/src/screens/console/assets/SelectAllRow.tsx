import type { ReactNode } from 'react';
import { Icon } from '../../../components/icons/Icon';
import { ChoiceRow } from '../../../components/rows/ChoiceRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useSubmission } from '../../../hooks/useSubmission';
import {
  useAssetMatchLoader,
  type AssetMatches,
} from '../../../queries/assets';
import { formatNumber } from '../../../utils/formatNumber';
import type { AssetSelection } from './useAssetSelection';

interface SelectAllRowProps {
  matches: AssetMatches;
  selection: AssetSelection;
}

/** Adds the list's matches to the selection, or removes them. Other selected assets stay. */
export function SelectAllRow({
  matches,
  selection,
}: SelectAllRowProps): ReactNode {
  const { list, count } = matches;
  const isAllSelected =
    selection.assetsById.size >= (count ?? 0) &&
    list.items.every(({ id }) => selection.assetsById.has(id));
  const { submitInput, isPending } = useSubmission(
    useAssetMatchLoader(matches),
    {
      onSuccess: assets => selection.setAllSelected(assets, !isAllSelected),
    },
  );
  return (
    <RowGroup>
      <ChoiceRow
        role="checkbox"
        title={
          count === undefined
            ? 'Select all'
            : `Select all ${formatNumber(count)}`
        }
        trailing={isPending && <Icon name="hourglass-outline" color="muted" />}
        isChecked={isAllSelected}
        onPress={submitInput}
      />
    </RowGroup>
  );
}
