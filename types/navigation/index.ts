import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountsParamList } from './accounts';
import type { AudienceParamList } from './audience';
import type { EntryParamList } from './entry';
import type { EventsParamList } from './events';
import type { GiftsParamList } from './gifts';
import type { GuestsParamList } from './guests';
import type { InvitationsParamList } from './invitations';
import type { MainParamList } from './main';
import type { NotificationsParamList } from './notifications';

export type RootStackParamList = MainParamList &
  InvitationsParamList &
  AccountsParamList &
  AudienceParamList &
  EntryParamList &
  GuestsParamList &
  EventsParamList &
  NotificationsParamList &
  GiftsParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
