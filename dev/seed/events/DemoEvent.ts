import type { DemoCompany } from '../DemoCompany';

/** Runs in the morning, before that day's check-ins. */
export interface DemoEvent {
  daysAgo: number;
  run(company: DemoCompany): unknown;
}
