import '@/gateways/intl-polyfills';
import './stand-ins/text-input-polyfill';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/app/app-root';
import { registerBackgroundSync } from '@/services/notifications/background-sync';

import { AutomationRoot } from './automation-root';
import { createDevApp } from './dev-app';
import { DevMenu } from './menu/dev-menu';

if (globalThis.isAutomated) {
  registerRootComponent(AutomationRoot);
} else {
  const app = createDevApp();

  registerBackgroundSync(app.services);
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <AppRoot services={app.services}>
      <DevMenu app={app} />
    </AppRoot>
  ));
}
