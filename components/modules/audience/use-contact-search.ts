import { useDeferredValue, useMemo } from 'react';

import { useContactsState, usePhoneRegion } from '@/hooks/use-contacts';
import { useCurrentUser } from '@/hooks/use-session';
import type { KnownContact } from '@/types/contacts';
import { searchContacts } from '@/utils/contact-search';
import { normalizePhoneNumbers } from '@/utils/phone-number';

interface ContactSearchResult {
  matches: KnownContact[];
  /** The complete numbers in the query, unless a contact matches it. */
  typedNumbers: string[];
}

/** Searches the people of `onlyHashes`, or else all contacts. The user is never offered. */
export function useContactSearch(
  query: string,
  onlyHashes?: ReadonlySet<string>,
): ContactSearchResult {
  const contacts = useContactsState((state) => state.contacts);
  const contactsByHash = useContactsState((state) => state.contactsByHash);
  const ownNumber = useCurrentUser().phoneE164;
  const region = usePhoneRegion();
  const deferredQuery = useDeferredValue(query);

  const candidates = useMemo(() => {
    if (!onlyHashes) return contacts.filter(({ phoneE164 }) => phoneE164 !== ownNumber);
    // A list made on another device can hold a hash whose number this one does not know.
    return [...onlyHashes].map(
      (phoneHash) => contactsByHash.get(phoneHash) ?? { name: '', phoneE164: '', phoneHash },
    );
  }, [contacts, contactsByHash, onlyHashes, ownNumber]);

  return useMemo(() => {
    const phoneNumbers = normalizePhoneNumbers(deferredQuery, region);
    const matches =
      phoneNumbers.length > 1 ? [] : searchContacts(candidates, phoneNumbers[0] ?? deferredQuery);
    const typedNumbers =
      matches.length > 0 ? [] : phoneNumbers.filter((number) => number !== ownNumber);
    return { matches, typedNumbers };
  }, [candidates, deferredQuery, ownNumber, region]);
}
