import type { i18n as I18n } from 'i18next';
import { object, string } from 'yup';

import type { Category, GiftDirection, GiftMethod } from '@/types/generated';
import { GiftInputSchema } from '@/types/generated/schemas.gen';
import type { GiftContent } from '@/types/gifts';
import { formatAmount, groupDigits, parseAmountInput } from '@/utils/gifts/amount';
import { normalizeText } from '@/utils/text';

import { createTextRule } from './text';

const limits = GiftInputSchema.properties;

export const MAX_NOTE_LENGTH = limits.note.oneOf[0].maxLength;
export const MAX_MEAL_TICKET_COUNT = limits.mealTicketCount.maximum;

export interface GiftFormValues {
  counterpartName: string;
  affiliation: string;
  amountKRW: string;
  category: Category;
  date: string;
  method: GiftMethod;
  eventId: string;
  eventTitle: string;
  note: string;
  isBusinessExpense: boolean;
  envelopeNumber: string;
  mealTicketCount: number;
}

export function createGiftSchema(i18n: I18n) {
  return object({
    counterpartName: createTextRule(i18n, {
      maxLength: limits.counterpartName.maxLength,
      requiredMessage: i18n.t('gifts:form.nameRequired'),
    }),
    affiliation: createTextRule(i18n, limits.affiliation.oneOf[0]),
    amountKRW: createAmountRule(i18n),
    eventTitle: createTextRule(i18n, limits.eventTitle.oneOf[0]),
    note: createTextRule(i18n, { maxLength: MAX_NOTE_LENGTH }),
    envelopeNumber: createEnvelopeNumberRule(i18n),
  });
}

export function toGiftFormValues(content: Partial<GiftContent> & { date: string }): GiftFormValues {
  return {
    counterpartName: content.counterpartName ?? '',
    affiliation: content.affiliation ?? '',
    amountKRW: groupDigits(content.amountKRW ?? ''),
    category: content.category ?? 'wedding',
    date: content.date,
    method: content.method ?? 'cash',
    eventId: content.eventId ?? '',
    eventTitle: content.eventTitle ?? '',
    note: content.note ?? '',
    isBusinessExpense: content.isBusinessExpense ?? false,
    envelopeNumber: String(content.envelopeNumber ?? ''),
    mealTicketCount: content.mealTicketCount ?? 0,
  };
}

/** `values` must have passed `createGiftSchema`. */
export function toGiftContent(values: GiftFormValues, direction: GiftDirection): GiftContent {
  const isReceived = direction === 'received';
  return {
    ...values,
    direction,
    counterpartName: normalizeText(values.counterpartName),
    affiliation: normalizeText(values.affiliation),
    amountKRW: Number(parseAmountInput(values.amountKRW)),
    eventId: values.eventId || null,
    eventTitle: normalizeText(values.eventTitle),
    note: normalizeText(values.note),
    envelopeNumber: isReceived ? parseAmountInput(values.envelopeNumber) : null,
    mealTicketCount: (isReceived && values.mealTicketCount) || null,
  };
}

function createAmountRule(i18n: I18n) {
  const { minimum, maximum } = limits.amountKRW;
  const range = {
    min: formatAmount(minimum, i18n.language),
    max: formatAmount(maximum, i18n.language),
  };
  return string().test('amount', (text, { createError }) => {
    if (!text) return createError({ message: i18n.t('gifts:form.amountRequired') });
    const amountKRW = parseAmountInput(text);
    if (amountKRW === null) return createError({ message: i18n.t('gifts:form.amountNotWhole') });
    if (amountKRW >= minimum && amountKRW <= maximum) return true;
    return createError({ message: i18n.t('gifts:form.amountOutOfRange', range) });
  });
}

function createEnvelopeNumberRule(i18n: I18n) {
  const { minimum: min, maximum: max } = limits.envelopeNumber;
  return string().test('range', i18n.t('gifts:form.countOutOfRange', { min, max }), (text) => {
    const envelopeNumber = text ? parseAmountInput(text) : min;
    return envelopeNumber !== null && envelopeNumber >= min && envelopeNumber <= max;
  });
}
