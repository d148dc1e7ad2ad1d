import { useEffect, useState } from 'react';

import { AppRoot } from '@/app/app-root';

import { AutomationBridge } from './automation-bridge';
import { createDevApp, type DevApp } from './dev-app';

/** Lets a script replace the app, which costs far less than evaluating the bundle again. */
export function AutomationRoot() {
  const [app, setApp] = useState<DevApp | null>(null);

  useEffect(() => {
    globalThis.mountApp = (options) => setApp(options && createDevApp(options));
  }, []);
  return (
    app && (
      <AppRoot services={app.services}>
        <AutomationBridge device={app.device} services={app.services} />
      </AppRoot>
    )
  );
}
