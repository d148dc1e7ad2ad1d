import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { AppRoot } from '@/app/app-root';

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
        <AutomationBridge app={app} />
      </AppRoot>
    )
  );
}

function AutomationBridge({ app: { device, services } }: { app: DevApp }) {
  const navigation = useNavigation();

  useEffect(() => {
    globalThis.automation = {
      device,
      services,
      navigate: (name, params) => navigation.dispatch(CommonActions.navigate(name, params)),
    };
    return () => {
      globalThis.automation = undefined;
    };
  }, [device, navigation, services]);
  return null;
}
