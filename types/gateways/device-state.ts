import type { Unsubscribe } from './common';

export interface NetworkGateway {
  isOnline: () => boolean;
  addChangeListener: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppStateGateway {
  isForeground: () => boolean;
  addChangeListener: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface LocaleGateway {
  /** Returns ISO 639 codes in the user's order of preference. */
  getLanguageCodes: () => string[];
  /** Returns an IANA time zone name. */
  getTimeZone: () => string;
}
