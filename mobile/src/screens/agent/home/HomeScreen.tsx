import type { ReactNode } from 'react';
import { CardColumns } from '../../../components/cards/CardColumns';
import { AgentScreen } from '../AgentScreen';
import { LocationRequestCard } from '../LocationRequestCard';
import { LimitBanners, UrgentBanners } from './AttentionBanners';
import { DataUseCard } from './DataUseCard';
import { LatestMessagesCard } from './LatestMessagesCard';
import { StatusCard } from './StatusCard';
import { WorkSetupSection } from './WorkSetupSection';

export function HomeScreen(): ReactNode {
  return (
    <AgentScreen title="Home">
      {view => (
        <>
          <UrgentBanners messages={view.messages} />
          <LimitBanners usage={view.usage} />
          <LocationRequestCard />
          <StatusCard view={view} />
          <CardColumns
            left={<LatestMessagesCard messages={view.messages} />}
            right={<DataUseCard usage={view.usage} />}
          />
          <WorkSetupSection view={view} />
        </>
      )}
    </AgentScreen>
  );
}
