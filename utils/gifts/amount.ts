/** 만, the unit in which Korean counts money. */
export const TEN_THOUSAND = 10_000;
const HUNDRED_MILLION = 100_000_000;

/** 100,000 */
export function groupDigits(value: number | string): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** 100,000원 in Korean, ₩100,000 otherwise. */
export function formatAmount(amountKRW: number, language: string): string {
  return language === 'ko' ? `${groupDigits(amountKRW)}원` : `₩${groupDigits(amountKRW)}`;
}

/** The amount as it is spoken, without the currency: 10만, 5만 5천, 1억. */
function formatKoreanNumber(value: number): string {
  const remainder = value % TEN_THOUSAND;
  const groups: [number, string][] = [
    [Math.floor(value / HUNDRED_MILLION), '억'],
    [Math.floor((value % HUNDRED_MILLION) / TEN_THOUSAND), '만'],
    remainder % 1000 === 0 ? [remainder / 1000, '천'] : [remainder, ''],
  ];
  return groups
    .filter(([count]) => count > 0)
    .map(([count, unit]) => groupDigits(count) + unit)
    .join(' ');
}

/** 10만 원, or 1만 2,345원. */
export function formatKoreanAmount(amountKRW: number): string {
  return formatKoreanNumber(amountKRW) + (amountKRW % 1000 === 0 ? ' 원' : '원');
}

/** For a chip: 10만 in Korean, 100K otherwise. */
export function formatShortAmount(amountKRW: number, language: string): string {
  return language === 'ko' ? formatKoreanNumber(amountKRW) : `${groupDigits(amountKRW / 1000)}K`;
}

/** +5만 in Korean, +50,000 otherwise. */
export function formatIncrement(amountKRW: number, language: string): string {
  return `+${language === 'ko' ? formatKoreanNumber(amountKRW) : groupDigits(amountKRW)}`;
}

/** Returns null unless `text` is a whole number, with optional separators and currency marks. */
export function parseAmountInput(text: string): number | null {
  const digits = extractDigits(text);
  return digits === null ? null : Number(digits);
}

/**
 * Regroups the digits of a whole number, keeping leading zeros so that the first digit can be
 * replaced. Other text stays, so that validation can refuse it.
 */
export function formatAmountInput(text: string): string {
  const digits = extractDigits(text);
  return digits === null ? text : groupDigits(digits);
}

function extractDigits(text: string): string | null {
  const digits = text.normalize('NFKC').replace(/[\s,₩원]/g, '');
  return /^\d{1,15}$/.test(digits) ? digits : null;
}
