import { buildTabletProfile, formatTabletName } from './buildTabletProfile';
import type { DemoCompany } from './DemoCompany';
import { getRandomInteger } from './random';
import { TEAMS, type Team } from './teams';
import type { Timeline } from './Timeline';

/** Check-ins and jobs cover the 30 days of the compliance trend. Before that, tablets only enroll. */
export const ROUTINE_DAY_COUNT = 30;
const CHECKIN_INTERVAL_DAYS = 3;

async function enrollTeam(company: DemoCompany, team: Team): Promise<void> {
  const members = Object.entries(team.modelsByMember);
  await company.createGroup(team.groupName, team.policyNames);
  const code = await company.createCode({
    groupName: team.groupName,
    maxUses: members.length,
    validDays: 7,
  });
  await Promise.all(
    members.map(async ([memberName, model], index) => {
      const assetTag = await company.addAsset({
        model: model.model,
        costCentre: team.costCentre,
        ageDays: team.tabletAgeDays,
        hasSim: team.wifiSsid === null,
      });
      const profile = buildTabletProfile(team, index, model, assetTag);
      await company.addMember(memberName);
      await company.enrollTablet(profile, memberName, code);
    }),
  );
}

function scheduleTeam(
  timeline: Timeline,
  company: DemoCompany,
  team: Team,
): void {
  const tabletNames = Object.keys(team.modelsByMember).map((_, index) =>
    formatTabletName(team, index),
  );
  function scheduleCheckins(daysAgo: number, names: string[]): void {
    timeline.scheduleDaysAgo(daysAgo, team.checkinTime, () =>
      Promise.all(names.map(name => company.getTablet(name).checkIn())),
    );
  }

  timeline.scheduleDaysAgo(team.enrolledDaysAgo, '08:00', () =>
    enrollTeam(company, team),
  );
  scheduleCheckins(team.enrolledDaysAgo, tabletNames);

  const routineStartDaysAgo = Math.min(
    team.enrolledDaysAgo - 1,
    ROUTINE_DAY_COUNT + CHECKIN_INTERVAL_DAYS,
  );
  for (let daysAgo = routineStartDaysAgo; daysAgo > 0; daysAgo--) {
    scheduleCheckins(
      daysAgo,
      tabletNames.filter(
        (_, index) => (daysAgo + index) % CHECKIN_INTERVAL_DAYS === 0,
      ),
    );
  }
  for (const name of tabletNames) {
    timeline.scheduleMinutesAgo(
      getRandomInteger(`${name} last check-in`, 2, 170),
      () => company.getTablet(name).checkIn(),
    );
  }
}

export function scheduleRoutine(
  timeline: Timeline,
  company: DemoCompany,
): void {
  for (const team of TEAMS) {
    scheduleTeam(timeline, company, team);
  }
}
