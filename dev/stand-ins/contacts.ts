import type { ContactsGateway } from '@/types/gateways';

import { answerPermissionPrompt, type DeviceStore, subscribeToField } from './device-state';

export function createContactsStandIn(store: DeviceStore): ContactsGateway {
  return {
    getPermission: async () => store.getState().contactsPermission,
    async requestPermission() {
      answerPermissionPrompt(store, 'contactsPermission');
      return store.getState().contactsPermission;
    },
    async listContacts({ offset, limit }) {
      const { contacts, contactsPermission } = store.getState();
      if (contactsPermission !== 'granted' && contactsPermission !== 'limited') {
        throw new Error(`contactsPermission is ${contactsPermission}`);
      }
      return contacts.slice(offset, offset + limit);
    },
    presentAccessPicker: async () => undefined,
    addChangeListener: (listener) => subscribeToField(store, 'contacts', listener),
  };
}
