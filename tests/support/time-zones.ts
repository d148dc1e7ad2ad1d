/** Returns a zone in which the current hour is `hour`, so that a test needs no fake clock. */
export function findTimeZoneAtHour(hour: number): string {
  const offsetHours = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc/GMT name is the opposite of its offset.
  return offsetHours === 0
    ? 'UTC'
    : `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
