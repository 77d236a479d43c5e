/** The product's time, which every deadline is compared with. Tokens and rate limits use real time instead. */
export class Clock {
  /** Only the demo moves this. */
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
