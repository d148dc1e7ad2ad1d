import { waitFor } from '@testing-library/react-native';

import type { DevApi } from '@/dev/server/dev-api';
import type { EventInput } from '@/types/generated';
import { getAccountKey } from '@/utils/storage';

import { createEventWithViewer } from './guests';
import { renderApp } from './render-app';

/** Loads a contact's event on Home, waits until it is stored, and closes the app. */
export async function cacheFeed(server: DevApi, overrides?: Partial<EventInput>) {
  const { host, viewer, event } = await createEventWithViewer(server, overrides);
  const { device, close } = await renderApp(server, { user: viewer });
  const cacheKey = getAccountKey(viewer.user.id, 'query-cache');
  await waitFor(async () => {
    const cacheText = await device.gateways.storage.getItem(cacheKey);
    for (const text of [event.id, '"invited"', '"mine"']) expect(cacheText).toContain(text);
  });
  await close();
  return { device, host, event };
}
