import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { DevApp } from './dev-app';

/** Exposes the mounted app to the screenshot script and to acceptance tests. */
export function AutomationBridge({ device, services }: Pick<DevApp, 'device' | 'services'>) {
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
