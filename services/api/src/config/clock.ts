/** All rules read the time here, so that tests can move it. */
export class Clock {
  now(): Date {
    return new Date();
  }
}
