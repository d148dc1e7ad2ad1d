import type { GiftImportItem } from '@/types/generated';
import type { GiftContent } from '@/types/gifts';

import { getCounterpartKey } from './counterparts';

/** The user's answers for what a sheet lacks. They never replace a value of the file. */
export interface ImportAnswers extends Partial<
  Pick<GiftContent, 'direction' | 'date' | 'category'>
> {
  /** The multiplier of amounts with an ambiguous unit. */
  unitKRW?: number;
}

/** Answers by `getSheetKey`, or under `ALL_SHEETS` for every sheet without its own. */
export type AnswersBySheet = ReadonlyMap<string, ImportAnswers>;
export const ALL_SHEETS = '';

export interface ImportQuestions {
  needsDirection: boolean;
  needsDate: boolean;
  needsCategory: boolean;
  /** The first amount with an ambiguous unit, as an example. */
  ambiguousAmount?: number;
}

export interface ImportRow {
  /** The item with the answers applied. */
  item: GiftImportItem;
  /** Null while an answer is missing. */
  content: GiftContent | null;
  isDuplicate: boolean;
}

/**
 * For a ledger that writes the date or occasion only on the first row of each group. Returns null
 * when no blank has a value above it in its sheet.
 */
export function fillBlanksFromAbove(items: GiftImportItem[]): GiftImportItem[] | null {
  const filledItems: GiftImportItem[] = [];
  for (let item of items) {
    const above = filledItems.at(-1);
    for (const field of ['direction', 'date', 'category'] as const) {
      if (!item[field] && above?.[field] && above.sheetName === item.sheetName) {
        item = { ...item, [field]: above[field] };
      }
    }
    filledItems.push(item);
  }
  return filledItems.some((item, index) => item !== items[index]) ? filledItems : null;
}

/** Returns null when `items` lack nothing. */
export function findQuestions(items: GiftImportItem[]): ImportQuestions | null {
  const questions = {
    needsDirection: items.some(({ direction }) => !direction),
    needsDate: items.some(({ date }) => !date),
    needsCategory: items.some(({ category }) => !category),
    ambiguousAmount: items.find((item) => item.isAmountUnitAmbiguous)?.amountKRW,
  };
  return Object.values(questions).some(Boolean) ? questions : null;
}

export function listSheetQuestions(items: GiftImportItem[]): [string, ImportQuestions][] {
  return [...new Set(items.map(getSheetKey))].flatMap((sheetKey): [string, ImportQuestions][] => {
    const questions = findQuestions(items.filter((item) => getSheetKey(item) === sheetKey));
    return questions ? [[sheetKey, questions]] : [];
  });
}

/** Preselects the category if every title of the file suggests the same one. */
export function suggestAnswers(items: GiftImportItem[]): AnswersBySheet {
  const uncategorizedItems = items.filter(({ category }) => !category);
  const [category, ...otherCategories] = new Set(
    uncategorizedItems.map((item) => item.suggestedCategory),
  );
  return new Map(category && otherCategories.length === 0 ? [[ALL_SHEETS, { category }]] : []);
}

/** Each existing record marks one row as a duplicate, so a second equal envelope is still new. */
export function planImport(
  items: GiftImportItem[],
  answers: AnswersBySheet,
  existingGifts: GiftContent[],
): ImportRow[] {
  const unmatchedCounts = new Map<string, number>();
  for (const key of existingGifts.map(getDuplicateKey)) {
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  }

  function consumeMatch(content: GiftContent): boolean {
    const key = getDuplicateKey(content);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(key, unmatchedCount - 1);
    return unmatchedCount > 0;
  }

  return items.map((fileItem) => {
    const item = applyAnswers(fileItem, getSheetAnswers(answers, getSheetKey(fileItem)));
    const content = toContent(item);
    return { item, content, isDuplicate: content !== null && consumeMatch(content) };
  });
}

export function getSheetAnswers(answers: AnswersBySheet, sheetKey: string): ImportAnswers {
  return answers.get(sheetKey) ?? answers.get(ALL_SHEETS) ?? {};
}

function getSheetKey({ sheetName }: GiftImportItem): string {
  return sheetName ?? ALL_SHEETS;
}

function applyAnswers(item: GiftImportItem, answers: ImportAnswers): GiftImportItem {
  const unitKRW = item.isAmountUnitAmbiguous ? answers.unitKRW : 1;
  return {
    ...item,
    direction: item.direction ?? answers.direction,
    date: item.date ?? answers.date,
    category: item.category ?? answers.category,
    amountKRW: item.amountKRW * (unitKRW ?? 1),
    isAmountUnitAmbiguous: unitKRW === undefined,
  };
}

function toContent(item: GiftImportItem): GiftContent | null {
  const { direction, date, category } = item;
  if (!direction || !date || !category || item.isAmountUnitAmbiguous) return null;
  const method = item.method ?? 'cash';
  return {
    ...item,
    direction,
    date,
    category,
    method,
    isBusinessExpense: !!item.isBusinessExpense,
  };
}

function getDuplicateKey(gift: GiftContent): string {
  return `${gift.date} ${gift.direction} ${gift.amountKRW} ${getCounterpartKey(gift)}`;
}
