import type { ReactNode } from 'react';
import { Section } from '../../../components/cards/Section';
import { TileRow } from '../../../components/cards/TileRow';
import { ActionItemRow } from '../../../components/device/ActionItemRow';
import { UnsupportedItemRow } from '../../../components/device/UnsupportedItemRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { sortInSetupOrder } from '../../../payloads/setupOrder';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import type { AgentView } from '../../../sync/agentView';

export function WorkSetupSection({ view }: { view: AgentView }): ReactNode {
  const navigation = useAppNavigation();
  const { action_items: items, unsupportedItems } = view;
  if (items.length + unsupportedItems.length === 0) {
    return null;
  }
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
      </TileRow>
    </Section>
  );
}
