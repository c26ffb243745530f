import type { Usage } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StatTile } from '../../../components/cards/StatTile';
import { TileRow } from '../../../components/cards/TileRow';
import { useAgentCounts } from '../../../hooks/useAgentCounts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatNumber } from '../../../utils/formatNumber';
import { getUsageHighlight } from './getUsageHighlight';

export function HomeTiles({ usage }: { usage: Usage }): ReactNode {
  const navigation = useAppNavigation();
  const { openActionCount, unreadMessageCount } = useAgentCounts();
  return (
    <TileRow>
      <StatTile
        icon="download-outline"
        value={formatNumber(openActionCount)}
        label="Pending actions"
        onPress={() =>
          navigation.navigate('ActionsTab', { screen: 'Actions', pop: true })
        }
      />
      <StatTile
        icon="mail-outline"
        value={formatNumber(unreadMessageCount)}
        label="Unread messages"
        onPress={() =>
          navigation.navigate('MessagesTab', { screen: 'Messages', pop: true })
        }
      />
      <StatTile
        {...getUsageHighlight(usage)}
        icon="cellular-outline"
        onPress={() => navigation.navigate('DataUseTab')}
      />
    </TileRow>
  );
}
