/** A journey takes as many steps as a whole file of other tests. */
export const JOURNEY_TIMEOUT_MS = 600_000;
