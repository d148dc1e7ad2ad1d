import type { i18n as I18n } from 'i18next';

import { themes } from '@/config/theme';
import type { GiftDirection } from '@/types/generated';
import type { GiftContent } from '@/types/gifts';
import { joinDetails } from '@/utils/text';

import { formatAmount } from './amount';
import { computeStatistics, filterByYear, GIFT_DIRECTIONS } from './statistics';

export interface SummaryScope {
  year: number;
  businessOnly: boolean;
}

interface SummaryDocument extends SummaryScope {
  /** The result of `selectSummaryGifts`. */
  gifts: GiftContent[];
  ownerName: string;
  issueDate: string;
}

const { colors } = themes.light;
const STYLE_SHEET = `
  @page { size: A4; margin: 16mm 14mm; }
  body { margin: 0; color: ${colors.text}; font: 9.5pt/1.45 -apple-system, 'Apple SD Gothic Neo', Roboto, 'Noto Sans CJK KR', sans-serif; }
  h1 { margin: 0; color: ${colors.primary}; font-size: 20pt; }
  h2 { margin: 0 0 4pt; font-size: 11pt; }
  p { margin: 2pt 0 0; }
  header { padding-bottom: 10pt; border-bottom: 2pt solid ${colors.primary}; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt 8pt 4pt 0; border-top: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
  th { border-top: 0; border-bottom: 1pt solid ${colors.text}; font-size: 8.5pt; }
  th:last-child, td:last-child { padding-right: 0; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .records { table-layout: fixed; }
  .totals { display: flex; gap: 14pt; margin: 16pt 0 20pt; }
  .totals section { flex: 1; padding: 10pt 12pt 6pt; border: 0.75pt solid ${colors.border}; border-radius: 8pt; }
  .total { margin: 0 0 6pt; font-size: 17pt; font-weight: 700; }
  .received { color: ${colors.success}; }
  .given { color: ${colors.primary}; }
  .muted { color: ${colors.textMuted}; font-size: 8.5pt; white-space: pre-line; }
`;
const RECORD_COLUMN_WIDTHS = [
  ['date', 13],
  ['direction', 11],
  ['counterpartName', 23],
  ['category', 26],
  ['method', 11],
  ['amountKRW', 16],
] as const;

/** `gifts` are newest first, and the result is oldest first. */
export function selectSummaryGifts(
  gifts: GiftContent[],
  { year, businessOnly }: SummaryScope,
): GiftContent[] {
  return filterByYear(gifts, year)
    .filter(({ isBusinessExpense }) => isBusinessExpense || !businessOnly)
    .reverse();
}

/** Builds the printable year-end summary. */
export function buildSummaryHtml(i18n: I18n, document: SummaryDocument): string {
  const { year, businessOnly, gifts, ownerName, issueDate } = document;
  const t = i18n.getFixedT(null, 'gifts');
  const { totals, categoryTotals } = computeStatistics(gifts);
  const title = t(businessOnly ? 'summary.businessTitle' : 'summary.title', { year });
  const directions = businessOnly ? (['given'] as const) : GIFT_DIRECTIONS;

  function renderTotals(direction: GiftDirection): string {
    const rows = categoryTotals[direction].map(({ category, amountKRW }) =>
      renderRow([t(`categories.${category}`), formatAmount(amountKRW, i18n.language)]),
    );
    return `<section>
      <h2>${t(`directions.${direction}`)}</h2>
      <p class="total ${direction}">${formatAmount(totals[direction], i18n.language)}</p>
      <table>${rows.join('')}</table>
    </section>`;
  }

  function renderRecord(gift: GiftContent): string {
    const occasion = joinDetails(t(`categories.${gift.category}`), gift.eventTitle);
    const remarks = joinDetails(gift.isBusinessExpense && t('fields.isBusinessExpense'), gift.note);
    return renderRow([
      gift.date,
      `<span class="${gift.direction}">${t(`directions.${gift.direction}`)}</span>`,
      `<b>${escapeHtml(gift.counterpartName)}</b> <span class="muted">${escapeHtml(gift.affiliation ?? '')}</span>`,
      `${escapeHtml(occasion)}<div class="muted">${escapeHtml(remarks)}</div>`,
      t(`methods.${gift.method}`),
      formatAmount(gift.amountKRW, i18n.language),
    ]);
  }

  const headerCells = RECORD_COLUMN_WIDTHS.map(
    ([field, widthPercent]) => `<th style="width: ${widthPercent}%">${t(`fields.${field}`)}</th>`,
  );
  return `<!doctype html>
<html lang="${i18n.language}">
  <head><meta charset="utf-8"><title>${title}</title><style>${STYLE_SHEET}</style></head>
  <body>
    <header>
      <h1>${title}</h1>
      <p>${escapeHtml(joinDetails(ownerName, t('summary.issued', { date: issueDate })))}</p>
      <p class="muted">${t('summary.disclaimer')}</p>
    </header>
    <div class="totals">${directions.map(renderTotals).join('')}</div>
    <h2>${t('recordCount', { count: gifts.length })}</h2>
    <table class="records">
      <thead><tr>${headerCells.join('')}</tr></thead>
      <tbody>${gifts.map(renderRecord).join('')}</tbody>
    </table>
  </body>
</html>`;
}

function renderRow(cellsHtml: string[]): string {
  return `<tr><td>${cellsHtml.join('</td><td>')}</td></tr>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
