import type { AppServices } from '@/services/app-services';
import type { Session } from '@/types/generated';

import type { StandInDevice } from './stand-ins/device';
import type { DeviceState } from './stand-ins/device-state';

/** Set before the preview loads by a script that drives it. It also hides the development menu. */
export interface AutomationOptions {
  apiBaseUrl: string;
  deviceState?: Partial<DeviceState>;
  session?: Session;
}

/** What the running preview exposes to that script. */
export interface AutomationHandle {
  device: StandInDevice;
  services: AppServices;
  navigate: (name: string, params?: object) => void;
}

declare global {
  var automationOptions: AutomationOptions | undefined;
  var automation: AutomationHandle;
}
