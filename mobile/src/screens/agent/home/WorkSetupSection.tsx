import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '../../../components/cards/Section';
import { TileRow } from '../../../components/cards/TileRow';
import { ActionItemRow } from '../../../components/device/ActionItemRow';
import { UnsupportedItemRow } from '../../../components/device/UnsupportedItemRow';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { sortInSetupOrder } from '../../../payloads/setupOrder';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import type { AgentView } from '../../../sync/agentView';

export function WorkSetupSection({ view }: { view: AgentView }): ReactNode {
  const navigation = useAppNavigation();
  const { action_items: items, unsupportedItems } = view;
  const { isWide } = useWindowLayout();
  const itemCount = items.length + unsupportedItems.length;
  return (
    <Section title="Work setup">
      <TileRow minTileWidth={300}>
        {sortInSetupOrder(items).map(item => (
          <RowGroup key={item.id}>
            <ActionItemRow
              item={item}
              isHalfWidth
              onPress={() =>
                navigation.navigate('InstallSteps', { actionItemId: item.id })
              }
            />
          </RowGroup>
        ))}
        {unsupportedItems.map(item => (
          <RowGroup key={item.id}>
            <UnsupportedItemRow item={item} />
          </RowGroup>
        ))}
        {itemCount === 0 && (
          <RowGroup>
            <ListRow
              icon="briefcase-outline"
              title="No profiles yet"
              subtitle="Wi-Fi, mail, VPN and certificates from your company appear here."
            />
          </RowGroup>
        )}
        {/* Keeps the last of an odd number of tiles in its column. */}
        {isWide && itemCount % 2 === 1 && <View />}
      </TileRow>
    </Section>
  );
}
