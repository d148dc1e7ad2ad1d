/** The rejection handler of best-effort work, whose failure needs no action from the user. */
export function ignoreError(): null {
  return null;
}
