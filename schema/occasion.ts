import type { i18n as I18n } from 'i18next';
import { object, string } from 'yup';

import type { Category, FamilyMember, GiftAccount, WeddingSide } from '@/types/generated';
import {
  EventInputSchema,
  FamilyMemberSchema,
  GiftAccountSchema,
} from '@/types/generated/schemas.gen';
import { formatPhoneNumber, normalizePhoneNumber, type PhoneRegion } from '@/utils/phone-number';
import { normalizeText } from '@/utils/text';

import { createTextRule } from './text';

/** At least 8 digits with optional separators, or an IBAN. */
const ACCOUNT_NUMBER = /^(\d([ .-]*\d){7,}|[A-Z]{2}\d{2}[ A-Z\d]{11,})$/i;

export const occasionLimits = {
  familyMemberCount: EventInputSchema.properties.familyMembers.maxItems,
  giftAccountCount: EventInputSchema.properties.giftAccounts.maxItems,
  photoCount: EventInputSchema.properties.photoUrls.maxItems,
};

/** A family member whose number is text as the user types it. */
export type FamilyMemberValues = Omit<FamilyMember, 'phoneE164'> & { phoneNumber: string };

export function createFamilyMemberSchema(i18n: I18n, region: PhoneRegion) {
  const { name, relation } = FamilyMemberSchema.properties;
  return object({
    name: createRequiredTextRule(i18n, name),
    relation: createRequiredTextRule(i18n, relation),
    phoneNumber: string().test(
      'format',
      i18n.t('entry:verify.phoneNumberInvalid'),
      (text) => !text?.trim() || normalizePhoneNumber(text, region) !== null,
    ),
  });
}

export function createGiftAccountSchema(i18n: I18n) {
  const { holderName, bankName, accountNumber } = GiftAccountSchema.properties;
  return object({
    holderName: createRequiredTextRule(i18n, holderName),
    bankName: createRequiredTextRule(i18n, bankName),
    accountNumber: createRequiredTextRule(i18n, accountNumber)
      .transform(normalizeAccountNumber)
      .matches(ACCOUNT_NUMBER, i18n.t('occasions:accounts.accountNumberInvalid')),
  });
}

export function toFamilyMemberValues(
  { phoneE164, ...member }: FamilyMember,
  region: PhoneRegion,
): FamilyMemberValues {
  return { ...member, phoneNumber: phoneE164 ? formatPhoneNumber(phoneE164, region) : '' };
}

export function toFamilyMember(
  { phoneNumber, ...member }: FamilyMemberValues,
  region: PhoneRegion,
): FamilyMember {
  return { ...member, phoneE164: normalizePhoneNumber(phoneNumber, region) };
}

export function toGiftAccount(values: GiftAccount): GiftAccount {
  return { ...values, accountNumber: normalizeAccountNumber(values.accountNumber) };
}

/** A new entry of a wedding continues the side of the last one. */
export function selectDefaultSide(
  category: Category,
  entries: (FamilyMember | GiftAccount)[],
): WeddingSide | null {
  return category === 'wedding' ? (entries.at(-1)?.side ?? 'groom') : null;
}

/** Converts the full-width digits, dashes and invisible marks that pasted text can hold. */
function normalizeAccountNumber(text: string): string {
  return normalizeText(
    text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/\p{Pd}/gu, '-'),
  );
}

function createRequiredTextRule(i18n: I18n, { maxLength }: { maxLength: number }) {
  return createTextRule(i18n, { maxLength, requiredMessage: i18n.t('common:validation.required') });
}
