/** A clock that moves only when a test moves it. It starts on Monday 11 January 2027, 09:00 UTC. */
export class FakeClock {
  constructor(private time = Date.parse('2027-01-11T09:00:00.000Z')) {}

  getTime = () => this.time;

  set(isoTime: string) {
    this.time = Date.parse(isoTime);
  }

  advance(durationMs: number) {
    this.time += durationMs;
  }
}
