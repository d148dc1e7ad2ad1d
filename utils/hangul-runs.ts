const HANGUL_WORD = '[ㄱ-ㅣ가-힣]+';
const HANGUL_RUN = new RegExp(`(${HANGUL_WORD}(?: ${HANGUL_WORD})*)`);

export function containsHangul(text: string): boolean {
  return HANGUL_RUN.test(text);
}

/** Splits `text` so that the parts at odd indexes are Hangul and the others are not. */
export function splitHangulRuns(text: string): string[] {
  return text.split(HANGUL_RUN);
}
