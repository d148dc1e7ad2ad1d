import {
  addContactsChangeListener,
  Contact,
  ContactField,
  type ContactsPermissionResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';

import type { ContactsGateway, ContactsPermission } from '@/types/gateways';

function toPermission(response: ContactsPermissionResponse): ContactsPermission {
  return response.accessPrivileges === 'limited' ? 'limited' : response.status;
}

export const contactsGateway: ContactsGateway = {
  getPermission: async () => toPermission(await getPermissionsAsync()),
  requestPermission: async () => toPermission(await requestPermissionsAsync()),
  async listContacts(page) {
    const fields = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES] as const;
    const contacts = await Contact.getAllDetails(fields, page);
    return contacts.map(({ fullName, company, phones }) => ({
      name: fullName || company || '',
      phoneNumbers: (phones ?? []).flatMap(({ number }) => number ?? []),
    }));
  },
  async presentAccessPicker() {
    await Contact.presentAccessPicker();
  },
  addChangeListener(listener) {
    const subscription = addContactsChangeListener(listener);
    return () => subscription.remove();
  },
};
