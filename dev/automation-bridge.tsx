import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/providers/services-provider';

import type { StandInDevice } from './stand-ins/device';

export function AutomationBridge({ device }: { device: StandInDevice }) {
  const navigation = useNavigation();
  const services = useServices();

  useEffect(() => {
    globalThis.automation = {
      device,
      services,
      navigate: (name, params) => navigation.dispatch(CommonActions.navigate(name, params)),
    };
  }, [device, navigation, services]);
  return null;
}
