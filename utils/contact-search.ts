import type { KnownContact } from '@/types/contacts';

import { createNamePattern } from './name-search';

const PHONE_NUMBER_QUERY = /^[\d\s()+.-]*\d[\d\s().-]*$/;

/** Matches a part of the name, its Korean initial consonants, or a part of the number. */
export function searchContacts<Contact extends Pick<KnownContact, 'name' | 'phoneE164'>>(
  contacts: Contact[],
  query: string,
): Contact[] {
  const namePattern = createNamePattern(query);
  if (!namePattern) return contacts;

  const numberPattern = PHONE_NUMBER_QUERY.test(query) ? createNumberPattern(query) : null;
  return contacts.filter(
    ({ name, phoneE164 }) => namePattern.test(name) || numberPattern?.test(phoneE164),
  );
}

/** A leading 0 is either a digit of the number or the trunk prefix, which E.164 omits. */
function createNumberPattern(query: string): RegExp {
  return new RegExp(query.replace(/\D/g, '').replace(/^0/, '(0|^\\+\\d{1,3})'));
}
