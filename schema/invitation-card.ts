import type { i18n as I18n } from 'i18next';
import { object } from 'yup';

import type { Category } from '@/types/generated';
import { InvitationCardInputSchema } from '@/types/generated/schemas.gen';

import { createTextRule } from './text';

const { message, senderRelation } = InvitationCardInputSchema.properties;

export const MAX_CARD_MESSAGE_LENGTH = message.oneOf[0].maxLength;

export function createInvitationCardSchema(i18n: I18n) {
  return object({
    message: createTextRule(i18n, { maxLength: MAX_CARD_MESSAGE_LENGTH }),
    senderRelation: createTextRule(i18n, { maxLength: senderRelation.oneOf[0].maxLength }),
  });
}

/** Whether the SMS for `category` can name the host's relation to the couple or the deceased. */
export function hasSenderRelation(category: Category): category is 'wedding' | 'funeral' {
  return category === 'wedding' || category === 'funeral';
}
