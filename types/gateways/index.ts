import type { ComponentType } from 'react';

import type { CalendarGateway } from './calendar';
import type { ContactsGateway } from './contacts';
import type { CryptoGateway } from './crypto';
import type { DatePickerProps } from './date-picker';
import type { AppStateGateway, LocaleGateway, NetworkGateway } from './device-state';
import type { FilesGateway } from './files';
import type { ImagesGateway } from './images';
import type { LinksGateway } from './links';
import type { BackgroundTaskGateway, PushGateway } from './push';
import type { KeyValueStorageGateway, TokenStorageGateway } from './storage';

export type * from './calendar';
export type * from './common';
export type * from './contacts';
export type * from './crypto';
export type * from './date-picker';
export type * from './device-state';
export type * from './files';
export type * from './images';
export type * from './links';
export type * from './push';
export type * from './storage';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Gateways {
  appState: AppStateGateway;
  backgroundTask: BackgroundTaskGateway;
  calendar: CalendarGateway;
  contacts: ContactsGateway;
  crypto: CryptoGateway;
  DatePicker: ComponentType<DatePickerProps>;
  files: FilesGateway;
  images: ImagesGateway;
  links: LinksGateway;
  locale: LocaleGateway;
  network: NetworkGateway;
  push: PushGateway;
  storage: KeyValueStorageGateway;
  tokenStorage: TokenStorageGateway;
}
