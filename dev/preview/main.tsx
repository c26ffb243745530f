import { App } from '@tabard/mobile/App';
import { createSessionRuntime } from '@tabard/mobile/src/app/sessionRuntime';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { ControlPanel } from './panel/ControlPanel';
import { createPreviewServices } from './services/createPreviewServices';
import { blockRequestsInAirplaneMode } from './services/network';
import { handOffStore } from './tablet/handOffs';
import { restoreSettings, updateSettings } from './tablet/settings';

function renderRoot(containerId: string, element: ReactElement): void {
  const container = document.body.appendChild(document.createElement('div'));
  container.id = containerId;
  createRoot(container).render(element);
}

restoreSettings();
blockRequestsInAirplaneMode();
window.tabletControls = { updateSettings, listHandOffs: handOffStore.getState };

const services = createPreviewServices();
renderRoot(
  'app',
  <App services={services} sessionRuntime={createSessionRuntime(services)} />,
);
if (new URLSearchParams(window.location.search).get('panel') !== 'hidden') {
  renderRoot('panel', <ControlPanel />);
}
