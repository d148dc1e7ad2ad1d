/** Returns `text` as the server stores it: in NFC and trimmed. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Returns the length that text limits apply to: code points after `normalizeText`. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
