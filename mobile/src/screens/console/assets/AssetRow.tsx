import type { Asset } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeAssetState } from '../../../components/compliance/assetStates';
import { ListRow } from '../../../components/rows/ListRow';
import { RowMetadata } from '../../../components/rows/RowMetadata';
import { StatusBadge } from '../../../components/status/StatusBadge';
import { AppText } from '../../../components/text/AppText';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { formatDate } from '../../../utils/formatTime';
import { describeAssetDevice } from './describeAsset';

interface AssetRowProps {
  asset: Asset;
  onPress: (asset: Asset) => void;
}

export const AssetRow = memo(function AssetRowView({
  asset,
  onPress,
}: AssetRowProps): ReactNode {
  const { isWide } = useWindowLayout();
  const hasLargeText = useHasLargeText();
  const { model, hardware_serial, purchase_date, warranty_end_date } = asset;
  const badge = <StatusBadge {...describeAssetState(asset.asset_state)} />;
  const warrantyText =
    warranty_end_date && `Warranty to ${formatDate(warranty_end_date)}`;
  const rowProps = {
    title: asset.name,
    isEmphasized: true,
    onPress: () => onPress(asset),
  };
  return isWide && !hasLargeText ? (
    <ListRow
      {...rowProps}
      subtitle={describeAssetDevice(asset)}
      columns={[
        <Captions texts={[model, hardware_serial]} />,
        <Captions
          texts={[
            purchase_date && `Bought ${formatDate(purchase_date)}`,
            warrantyText,
          ]}
        />,
      ]}
      trailing={<View style={styles.stateColumn}>{badge}</View>}
    />
  ) : (
    <ListRow
      {...rowProps}
      subtitle={[describeAssetDevice(asset), model].filter(Boolean).join(' · ')}
    >
      <RowMetadata>
        {badge}
        <Captions texts={[warrantyText]} />
      </RowMetadata>
    </ListRow>
  );
});

function Captions({ texts }: { texts: (string | null)[] }): ReactNode {
  return (
    <AppText variant="caption" color="secondary">
      {texts.filter(Boolean).join('\n')}
    </AppText>
  );
}

const styles = StyleSheet.create({ stateColumn: { minWidth: '12%' } });
