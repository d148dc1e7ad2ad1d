import '@/gateways/intl-polyfills';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/app/app-root';
import { createDeviceGateways } from '@/gateways';
import { readAppConfig } from '@/gateways/app-config';
import { createAppServices } from '@/services/app-services';
import { registerBackgroundSync } from '@/services/notifications/background-sync';

const services = createAppServices(createDeviceGateways(), readAppConfig());

registerBackgroundSync(services);
void preventAutoHideAsync();
registerRootComponent(() => <AppRoot services={services} />);
