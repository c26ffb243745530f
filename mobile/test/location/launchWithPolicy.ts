import { buildAssignedPolicy } from '../support/builders';
import { flushPromises } from '../support/flushPromises';
import { launchHeadlessApp } from '../support/launchHeadlessApp';

export function launchWithPolicy() {
  return launchHeadlessApp({
    view: { policies: [buildAssignedPolicy({ location_interval_min: 10 })] },
  });
}

export async function launchAndAnswerPrompt(isGranted) {
  const app = await launchWithPolicy();
  app.services.locationTracker.isPermissionGranted = isGranted;
  await app.getAgent().actions.requestLocationPermission();
  await flushPromises();
  return app;
}
