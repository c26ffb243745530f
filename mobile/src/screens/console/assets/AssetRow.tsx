import type { Asset } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeAssetState } from '../../../components/compliance/assetStates';
import { ChoiceRow } from '../../../components/rows/ChoiceRow';
import { ListRow } from '../../../components/rows/ListRow';
import type { RowContentProps } from '../../../components/rows/RowContent';
import { RowMetadata } from '../../../components/rows/RowMetadata';
import { StatusBadge } from '../../../components/status/StatusBadge';
import { AppText } from '../../../components/text/AppText';
import { useHasTableRows } from '../../../hooks/useHasTableRows';
import { formatDate } from '../../../utils/formatTime';
import { describeAssetDevice } from './describeAsset';

function buildContentProps(asset: Asset, isTable: boolean): RowContentProps {
  const { model, hardware_serial, purchase_date, warranty_end_date } = asset;
  const badge = <StatusBadge {...describeAssetState(asset.asset_state)} />;
  const warrantyText =
    warranty_end_date && `Warranty to ${formatDate(warranty_end_date)}`;
  const titleProps = { title: asset.name, isEmphasized: true };
  if (isTable) {
    return {
      ...titleProps,
      subtitle: describeAssetDevice(asset),
      columns: [
        <Captions texts={[model, hardware_serial]} />,
        <Captions
          texts={[
            purchase_date && `Bought ${formatDate(purchase_date)}`,
            warrantyText,
          ]}
        />,
      ],
      trailing: <View style={styles.stateColumn}>{badge}</View>,
    };
  }
  return {
    ...titleProps,
    subtitle: [describeAssetDevice(asset), model].filter(Boolean).join(' · '),
    children: (
      <RowMetadata>
        {badge}
        <Captions texts={[warrantyText]} />
      </RowMetadata>
    ),
  };
}

interface AssetRowProps {
  asset: Asset;
  /** Undefined outside selection mode. */
  isChecked: boolean | undefined;
  onOpen: (asset: Asset) => void;
  onToggle: (asset: Asset) => void;
}

export const AssetRow = memo(function AssetRowView({
  asset,
  isChecked,
  onOpen,
  onToggle,
}: AssetRowProps): ReactNode {
  const contentProps = buildContentProps(asset, useHasTableRows());
  return isChecked === undefined ? (
    <ListRow
      {...contentProps}
      onPress={() => onOpen(asset)}
      onLongPress={() => onToggle(asset)}
    />
  ) : (
    <ChoiceRow
      {...contentProps}
      role="checkbox"
      isChecked={isChecked}
      onPress={() => onToggle(asset)}
    />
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
