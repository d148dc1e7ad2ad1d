import type { AppServices } from '@/services/app-services';
import type { Session } from '@/types/generated';

import type { StandInDevice } from './stand-ins/device';
import type { DeviceState } from './stand-ins/device-state';

/** How a script that drives the preview starts the app. */
export interface AutomationOptions {
  apiBaseUrl: string;
  deviceState?: Partial<DeviceState>;
  session?: Session;
}

/** What the running preview exposes to that script. */
interface AutomationHandle {
  device: StandInDevice;
  services: AppServices;
  navigate: (name: string, params?: object) => void;
}

declare global {
  /** Set before the preview loads. The preview then waits for `mountApp`, and has no menu. */
  var isAutomated: boolean | undefined;
  /** Null unmounts the app, which must happen before the next one mounts. */
  var mountApp: ((options: AutomationOptions | null) => void) | undefined;
  var automation: AutomationHandle | undefined;
}
