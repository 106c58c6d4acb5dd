/** The wall clock, injected so that tests and the preview can move it. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNow(): number;
}
