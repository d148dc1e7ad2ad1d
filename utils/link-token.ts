/** Returns the token of `https://host/i/{token}` or `gibyeol://i/{token}`, else null. */
export function parseLinkToken(url: string): string | null {
  return /^[^?#]*\/i\/([A-Za-z0-9]+)/.exec(url)?.[1] ?? null;
}
