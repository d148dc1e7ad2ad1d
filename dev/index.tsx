import '@/gateways/intl-polyfills';
import './stand-ins/text-input-polyfill';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/app/app-root';
import { registerBackgroundSync } from '@/services/notifications/background-sync';

import { AutomationBridge } from './automation-bridge';
import { createDevApp } from './dev-app';
import { DevMenu } from './menu/dev-menu';

const { automationOptions } = globalThis;
const app = createDevApp(automationOptions);

registerBackgroundSync(app.services);
void preventAutoHideAsync();
registerRootComponent(() => (
  <AppRoot services={app.services}>
    {automationOptions ? <AutomationBridge device={app.device} /> : <DevMenu app={app} />}
  </AppRoot>
));
