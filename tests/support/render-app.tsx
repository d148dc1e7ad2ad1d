import './preload-react-native';

import { act, renderAsync } from '@testing-library/react-native';

import { AppRoot } from '@/app/app-root';
import { AutomationBridge } from '@/dev/automation-bridge';
import type { DevApi } from '@/dev/server/dev-api';
import type { RootStackParamList } from '@/types/navigation';

import { createTestServices, type TestApp, type TestAppOptions } from './test-services';

export interface RenderedApp extends TestApp {
  /** Opens a screen directly, for a test that is not about reaching it. */
  navigate: <Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ) => Promise<void>;
  /** Closes the app. Pass `device` to `renderApp` to launch it again. */
  close: () => Promise<void>;
}

/** Launches the real app on a stand-in device. */
export async function renderApp(
  server: Pick<DevApi, 'baseUrl'>,
  options?: TestAppOptions,
): Promise<RenderedApp> {
  const app = await createTestServices(server, options);
  const { device, services } = app;
  // A new device has its contacts before the test's first step.
  if (!options?.device) await services.contacts.sync();
  const { unmountAsync } = await renderAsync(
    <AppRoot services={services}>
      <AutomationBridge device={device} services={services} />
    </AppRoot>,
  );
  const { navigate } = globalThis.automation!;
  return {
    ...app,
    navigate: (name, params) => act(async () => navigate(name, params)),
    close: unmountAsync,
  };
}

/** Launches the app and opens Event detail. */
export async function renderEventDetail(
  server: DevApi,
  eventId: string,
  options: TestAppOptions,
): Promise<RenderedApp> {
  const app = await renderApp(server, options);
  await app.navigate('EventDetail', { eventId });
  return app;
}
