import type { ReactNode } from 'react';
import { CardColumns } from '../../../components/cards/CardColumns';
import { AgentScreen } from '../AgentScreen';
import { LocationRequestCard } from '../LocationRequestCard';
import { CheckinCard } from './CheckinCard';
import { HomeTiles } from './HomeTiles';
import { StatusCard } from './StatusCard';
import { UrgentBanners } from './UrgentBanners';
import { WorkSetupGroup } from './WorkSetupGroup';

export function HomeScreen(): ReactNode {
  return (
    <AgentScreen title="Home">
      {view => (
        <>
          <UrgentBanners messages={view.messages} />
          <LocationRequestCard />
          <CardColumns
            left={<StatusCard device={view.device} items={view.action_items} />}
            right={
              <>
                <CheckinCard />
                <HomeTiles usage={view.usage} />
              </>
            }
          />
          <WorkSetupGroup items={view.action_items} />
        </>
      )}
    </AgentScreen>
  );
}
