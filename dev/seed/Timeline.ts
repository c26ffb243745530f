import { DAY_MS, MINUTE_MS, type Clock } from '@tabard/server/src/time';

type Action = () => unknown;

/** A clock that advances to the time of each scheduled action in order. All times precede `endTime`. */
export class Timeline implements Clock {
  private readonly events: { timeMs: number; action: Action }[] = [];
  private currentTimeMs: number;

  constructor(
    private readonly endTime: Date,
    dayCount: number,
  ) {
    this.currentTimeMs = this.getRelativeDate(-dayCount).getTime();
  }

  now(): Date {
    return new Date(this.currentTimeMs);
  }

  getRelativeDate(dayOffset: number): Date {
    return new Date(this.endTime.getTime() + dayOffset * DAY_MS);
  }

  /** `daysAgo` is at least 1, and `utcTime` is HH:mm. */
  scheduleDaysAgo(daysAgo: number, utcTime: string, action: Action): void {
    const date = this.getRelativeDate(-daysAgo).toISOString().slice(0, 10);
    this.events.push({ timeMs: Date.parse(`${date}T${utcTime}Z`), action });
  }

  scheduleMinutesAgo(minutesAgo: number, action: Action): void {
    this.events.push({
      timeMs: this.endTime.getTime() - minutesAgo * MINUTE_MS,
      action,
    });
  }

  async runActions(): Promise<void> {
    this.events.sort((first, second) => first.timeMs - second.timeMs);
    for (const { timeMs, action } of this.events) {
      this.currentTimeMs = timeMs;
      await action();
    }
  }
}
