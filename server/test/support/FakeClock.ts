export class FakeClock {
  private timeMs = Date.now();

  now() {
    return new Date(this.timeMs);
  }

  setTime(isoTime) {
    this.timeMs = Date.parse(isoTime);
  }

  advanceTime(durationMs) {
    this.timeMs += durationMs;
  }
}
