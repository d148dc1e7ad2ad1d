import type { DevApi } from '@/dev/server/dev-api';
import type { Language } from '@/types/generated';

import { loadDemoAccounts } from './accounts';
import { loadDemoBlocks } from './blocks';
import type { DemoContext } from './context';
import { loadDemoEvents } from './events';
import { loadDemoGifts } from './gifts';
import { loadDemoGuests } from './guests';
import { loadDemoInvitations } from './invitations';
import { loadDemoNotifications } from './notifications';
import { loadDemoOccasions } from './occasions';
import { loadDemoWebReplies } from './web-replies';

// In order: a loader may rely on the data of those before it.
const FEATURE_LOADERS: ((context: DemoContext) => Promise<void>)[] = [
  loadDemoBlocks,
  loadDemoEvents,
  loadDemoOccasions,
  loadDemoInvitations,
  loadDemoWebReplies,
  loadDemoGuests,
  loadDemoGifts,
  loadDemoNotifications,
];

/** Fills an empty database through the API. */
export async function loadDemoData(server: DevApi, language: Language): Promise<DemoContext> {
  const context = await loadDemoAccounts(server, language);
  for (const loadFeature of FEATURE_LOADERS) await loadFeature(context);
  return context;
}
