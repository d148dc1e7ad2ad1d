import type { NavigatorScreenParams } from '@react-navigation/native';

import type { YearFilter } from '@/types/gifts';

export type HomeTabParamList = {
  contacts: undefined;
  invited: undefined;
  mine: undefined;
};

export type HomeTab = keyof HomeTabParamList;

export type MainTabParamList = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  Gifts: { year: YearFilter } | undefined;
  Notifications: undefined;
  Settings: undefined;
};

export type MainParamList = {
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
};
