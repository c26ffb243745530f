import type { ReactNode } from 'react';
import { describeAssetState } from '../../../components/compliance/assetStates';
import type { IconName } from '../../../components/icons/Icon';
import { IconTile } from '../../../components/icons/IconTile';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { AppText } from '../../../components/text/AppText';
import { useAssetSummary } from '../../../queries/assets';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import type { Tone } from '../../../theme';
import { formatCount, formatNumber } from '../../../utils/formatNumber';
import { ASSET_VIEWS, type AssetViewName } from '../assets/assetViews';

const ROWS: { view: AssetViewName; icon: IconName; tone?: Tone }[] = [
  { view: 'lost', ...describeAssetState('lost') },
  { view: 'in_repair', ...describeAssetState('in_repair') },
  { view: 'never_enrolled', icon: 'pricetags-outline' },
];

/** Tablets that the company owns and nobody uses. It renders nothing when there are none. */
export function AssetGroup(): ReactNode {
  const navigation = useAppNavigation();
  const summary = useAssetSummary().data;
  const rows = ROWS.map(row => {
    const { label, getCount } = ASSET_VIEWS[row.view];
    return { ...row, label, count: summary ? getCount(summary) : 0 };
  }).filter(({ count }) => count > 0);
  return (
    rows.length > 0 && (
      <RowGroup title="Assets">
        {rows.map(({ view, icon, tone, label, count }) => (
          <ListRow
            key={view}
            aria-label={`${label}: ${formatCount(count, 'asset')}`}
            leading={<IconTile icon={icon} tone={tone} size={32} />}
            title={label}
            trailing={<AppText variant="button">{formatNumber(count)}</AppText>}
            onPress={() => navigation.push('Assets', { view })}
          />
        ))}
      </RowGroup>
    )
  );
}
