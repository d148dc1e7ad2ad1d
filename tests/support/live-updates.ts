import { act, waitFor } from '@testing-library/react-native';

import { changeDeviceState } from './interactions';
import type { RenderedApp } from './render-app';

/** Reconnects and awaits the refetch, so that only a live message can explain a later change. */
export async function waitUntilConnected({ device, services }: RenderedApp): Promise<void> {
  const listener = jest.fn();
  services.live.addListener(listener);
  await changeDeviceState(device, {});
  await waitFor(() => expect(listener).toHaveBeenCalledWith({ topic: 'resync' }));
  await act(services.contacts.sync);
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
}
