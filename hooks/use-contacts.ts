import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/providers/services-provider';
import type { ContactsState } from '@/store/contacts-store';
import { formatPhoneNumber, getDefaultRegion, type PhoneRegion } from '@/utils/phone-number';

import { useToast } from './use-toast';

type NameResolver = (phoneHash: string | null | undefined, fallbackName?: string | null) => string;

export function useContactsState<Value>(selector: (state: ContactsState) => Value): Value {
  return useStore(useServices().contacts.store, selector);
}

/** The action that obtains contacts access: the system prompt, or Settings after a denial. */
export function useContactsAccessAction(): { label: string; onPress: () => Promise<void> } {
  const { t } = useTranslation(['entry', 'common']);
  const { contacts, gateways } = useServices();
  const { showErrorToast } = useToast();
  const isDenied = useContactsState((state) => state.permission === 'denied');
  const requestAccess = isDenied ? gateways.links.openSettings : contacts.requestPermission;
  return {
    label: t(isDenied ? 'common:actions.openSettings' : 'contacts.allow'),
    onPress: () => requestAccess().catch(showErrorToast),
  };
}

/** The region of numbers that the user types without a country code. */
export function usePhoneRegion(): PhoneRegion {
  const phoneE164 = useStore(useServices().session.store, (state) => state.user?.phoneE164);
  return useMemo(() => getDefaultRegion(phoneE164), [phoneE164]);
}

/**
 * The resolver returns the name saved in the viewer's contacts, else `fallbackName`, else the
 * number if this device has it, else an empty string.
 */
export function useContactNameResolver(): NameResolver {
  const contactsByHash = useContactsState((state) => state.contactsByHash);
  const region = usePhoneRegion();
  return useCallback(
    (phoneHash, fallbackName) => {
      const contact = contactsByHash.get(phoneHash ?? '');
      if (!contact) return fallbackName ?? '';
      return contact.name || fallbackName || formatPhoneNumber(contact.phoneE164, region);
    },
    [contactsByHash, region],
  );
}

export function useContactName(...person: Parameters<NameResolver>): string {
  return useContactNameResolver()(...person);
}
