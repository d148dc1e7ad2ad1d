import { screen, waitFor } from '@testing-library/react-native';

import type { DevApi } from '@/dev/server/dev-api';
import type { EventInput } from '@/types/generated';

import { createEventWithViewer } from './guests';
import { renderApp } from './render-app';

/** Loads a contact's event on Home and closes the app, which stores the feeds. */
export async function cacheFeed(server: DevApi, overrides?: Partial<EventInput>) {
  const { host, viewer, event } = await createEventWithViewer(server, overrides);
  const { device, close, services } = await renderApp(server, { user: viewer });
  await screen.findByText(event.title);
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  await close();
  return { device, host, event };
}
