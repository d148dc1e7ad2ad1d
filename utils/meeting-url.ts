const URL_SCHEME = /^[a-z]+:/i;
const HTTPS_URL = /^https:\/\/[^\s/.]+\.\S+$/i;

/** Trims `text`, and adds `https://` to an address that was typed without a scheme. */
export function normalizeMeetingUrl(text: string): string {
  const url = text.trim();
  return url === '' || URL_SCHEME.test(url) ? url : `https://${url}`;
}

export function isValidMeetingUrl(url: string): boolean {
  return HTTPS_URL.test(url);
}
