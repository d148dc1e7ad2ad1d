import type { PermissionState, Unsubscribe } from './common';

/** `limited`: on iOS 18 and later, the user shared only some contacts. */
export type ContactsPermission = PermissionState | 'limited';

export interface DeviceContact {
  name: string;
  /** The numbers as the user saved them, not normalized. */
  phoneNumbers: string[];
}

export interface ContactsGateway {
  getPermission: () => Promise<ContactsPermission>;
  requestPermission: () => Promise<ContactsPermission>;
  /** A result shorter than `limit` is the last page. */
  listContacts: (page: { offset: number; limit: number }) => Promise<DeviceContact[]>;
  /** Opens the system picker that extends `limited` access. */
  presentAccessPicker: () => Promise<void>;
  /** Requires the permission. The system may call `listener` several times for one change. */
  addChangeListener: (listener: () => void) => Unsubscribe;
}
