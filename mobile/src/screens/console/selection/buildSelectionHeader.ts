import type { ScreenHeaderProps } from '../../../components/screen/ScreenHeader';
import { formatNumber } from '../../../utils/formatNumber';

export function buildSelectionHeader(
  selectedCount: number,
  onCancel: () => void,
): ScreenHeaderProps {
  return {
    title: `${formatNumber(selectedCount)} selected`,
    leadingAction: {
      icon: 'close',
      label: 'Cancel selection',
      onPress: onCancel,
    },
  };
}
