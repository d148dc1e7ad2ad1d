import type { i18n as I18n } from 'i18next';
import type { Page } from 'playwright-core';

import type { DemoContext } from '@/dev/demo-data/context';
import type { DeviceState } from '@/dev/stand-ins/device-state';
import type { RootStackParamList } from '@/types/navigation';

export type ScenarioRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

export interface ScenarioControls {
  page: Page;
  demo: DemoContext;
  /** Translates a key such as `common:actions.save` into the variant's language. */
  t: I18n['t'];
  /** Presses the last visible control with this exact accessibility label or text. */
  press: (label: string) => Promise<void>;
  fill: (label: string, text: string) => Promise<void>;
  scrollBy: (distance: number) => Promise<void>;
  navigate: (route: ScenarioRoute) => Promise<void>;
  setDeviceState: (changes: Partial<DeviceState>) => Promise<void>;
}

export interface Scenario {
  name: string;
  /**
   * A demo account, or one that `route` creates. Defaults to `jiwoo`. Null starts signed out.
   * `empty` also has no contacts.
   */
  username?: string | null;
  /** A function can first create data through the API. */
  route?: ScenarioRoute | ((demo: DemoContext) => Promise<ScenarioRoute>);
  /** Opens one of the server's web pages instead of the app. */
  getPageUrl?: (demo: DemoContext) => Promise<string>;
  deviceState?: Partial<DeviceState>;
  /** API requests whose path matches get no response, which shows the loading state. */
  pendingPath?: RegExp;
  /** API requests whose path matches get a 503 response, which shows the error state. */
  failingPath?: RegExp;
  /** Runs after `route` has loaded. */
  act?: (controls: ScenarioControls) => Promise<unknown>;
}
