import { useSyncExternalStore } from 'react';

import { useServices } from '@/providers/services-provider';

export function useIsOnline(): boolean {
  const { network } = useServices().gateways;
  return useSyncExternalStore(network.addChangeListener, network.isOnline);
}
