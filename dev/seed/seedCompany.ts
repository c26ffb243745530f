import { createApp } from '@tabard/server/src/app';
import { createContext, type ServerContext } from '@tabard/server/src/context';
import { createOrganisation } from '@tabard/server/src/organisations/createOrganisation';
import { ApiClient } from '../simulation/ApiClient';
import { runScheduledJobs } from '../simulation/runScheduledJobs';
import { DemoCompany } from './DemoCompany';
import { ASSET_EVENTS } from './events/assetEvents';
import { COMMAND_EVENTS } from './events/commandEvents';
import { COMPLIANCE_EVENTS } from './events/complianceEvents';
import { ENROLLMENT_EVENTS } from './events/enrollmentEvents';
import { MESSAGE_EVENTS } from './events/messageEvents';
import { POLICY_EVENTS } from './events/policyEvents';
import { USAGE_EVENTS } from './events/usageEvents';
import {
  COMPANY_NAME,
  SECOND_ADMIN,
  TEST_ADMIN,
  TEST_EMPLOYEE,
} from './members';
import { createPolicies } from './policies';
import { ROUTINE_DAY_COUNT, scheduleRoutine } from './scheduleRoutine';
import { Timeline } from './Timeline';

const COMPANY_AGE_DAYS = 120;

// Events of the same day run in this order.
const EVENTS = [
  ...POLICY_EVENTS,
  ...MESSAGE_EVENTS,
  ...ENROLLMENT_EVENTS,
  ...COMPLIANCE_EVENTS,
  ...ASSET_EVENTS,
  ...COMMAND_EVENTS,
  ...USAGE_EVENTS,
];

/** `timeline` is the clock of `context`. */
async function replayHistory(
  context: ServerContext,
  timeline: Timeline,
): Promise<string> {
  const server = { context, app: await createApp(context) };

  const orgId = await createOrganisation(context, {
    name: COMPANY_NAME,
    timeZone: 'Europe/London',
    admin: TEST_ADMIN,
  });
  const adminClient = await ApiClient.logIn(server, TEST_ADMIN);
  await adminClient.post('/members', TEST_EMPLOYEE);
  await adminClient.post('/members', SECOND_ADMIN);
  const policies = await createPolicies(adminClient, timeline);
  const company = new DemoCompany(server, adminClient, policies);

  scheduleRoutine(timeline, company);
  for (const event of EVENTS) {
    timeline.scheduleDaysAgo(event.daysAgo, '08:15', () => event.run(company));
  }
  for (let daysAgo = ROUTINE_DAY_COUNT; daysAgo > 0; daysAgo--) {
    timeline.scheduleDaysAgo(daysAgo, '18:00', () => runScheduledJobs(context));
  }
  timeline.scheduleMinutesAgo(0, () => runScheduledJobs(context));
  await timeline.runActions();
  await server.app.close();
  return orgId;
}

/** Replays the company's history through the real routes and jobs, and returns its organisation id. */
export async function seedCompany({
  config,
  clock,
  logger,
}: ServerContext): Promise<string> {
  const timeline = new Timeline(clock.now(), COMPANY_AGE_DAYS);
  const context = createContext(config, timeline, logger);
  try {
    return await replayHistory(context, timeline);
  } finally {
    await context.close();
  }
}
