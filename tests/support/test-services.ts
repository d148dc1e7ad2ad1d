import type { DevApi } from '@/dev/server/dev-api';
import { createStandInDevice, type StandInDevice } from '@/dev/stand-ins/device';
import type { DeviceState } from '@/dev/stand-ins/device-state';
import { type AppServices, createAppServices } from '@/services/app-services';
import type { LiveMessage } from '@/types/generated';

import type { TestUser } from './users';

export interface TestAppOptions {
  /** Starts signed in as this user. */
  user?: TestUser;
  deviceState?: Partial<DeviceState>;
  /** The device of an earlier launch, with its storage. */
  device?: StandInDevice;
}

export interface TestApp {
  device: StandInDevice;
  services: AppServices;
  /** The URL of every request that the app has sent, oldest first. */
  requestUrls: string[];
  /** Every live message that the app has received, oldest first. */
  liveMessages: LiveMessage[];
}

const activeServices: AppServices[] = [];

afterEach(() =>
  Promise.all(activeServices.splice(0).map(({ session }) => session.end('unmounted'))),
);

/** Launches the app's services on a stand-in device, without screens. */
export async function createTestServices(
  server: Pick<DevApi, 'baseUrl'>,
  { user, deviceState, device = createStandInDevice() }: TestAppOptions = {},
): Promise<TestApp> {
  device.setState({ ...(user && { contacts: user.contacts }), ...deviceState });
  const config = { apiBaseUrl: server.baseUrl, appVersion: 'test' };
  const services = createAppServices(device.gateways, config);
  activeServices.push(services);
  const requestUrls: string[] = [];
  services.apiClient.instance.interceptors.request.use((request) => {
    requestUrls.push(request.url!);
    return request;
  });
  const liveMessages: LiveMessage[] = [];
  services.live.addListener((message) => liveMessages.push(message));
  await services.restore();
  if (user) {
    await services.session.start(user);
    services.session.finishVerification();
  }
  return { device, services, requestUrls, liveMessages };
}
