import { ASSET_STATE_LABELS, type AssetState } from '@tabard/contract';
import { formatCode } from '../../utils/formatCode';
import type { IconName } from '../icons/Icon';
import type { CodeDescription } from './reasonCodes';

const STATE_ICONS: Record<AssetState, IconName> = {
  in_use: 'person-outline',
  in_stock: 'cube-outline',
  in_repair: 'construct-outline',
  lost: 'help-circle-outline',
};

const STATE_TONES: Partial<Record<AssetState, CodeDescription['tone']>> = {
  in_stock: 'info',
  in_repair: 'warning',
  lost: 'danger',
};

/** A newer server can send a `state` that this app does not know. */
export function describeAssetState(state: AssetState): CodeDescription {
  return {
    label: ASSET_STATE_LABELS[state] ?? formatCode(state),
    icon: STATE_ICONS[state] ?? 'pricetag-outline',
    tone: STATE_TONES[state] ?? 'neutral',
  };
}
