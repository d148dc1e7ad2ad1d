import type { QueryClient } from '@tanstack/react-query';

import type { AppConfig } from '@/types/app-config';
import type { Gateways } from '@/types/gateways';
import type { ListChanges } from '@/utils/list-changes';
import { createResultChannel, type ResultChannel } from '@/utils/result-channel';

import { type ApiClient, createApiClient } from './api-client';
import { type ContactsService, createContactsService } from './contacts/contacts-service';
import { createGiftsService, type GiftsService } from './gifts/gifts-service';
import { registerLanguageSync } from './language-sync';
import { createLiveService, type LiveService } from './live-updates';
import {
  createNotificationsService,
  type NotificationsService,
} from './notifications/notifications-service';
import { createPreferencesService, type PreferencesService } from './preferences';
import { createQueryClient } from './query-client';
import { createQueryPersistence } from './query-persistence';
import { createQueryRefresher, type QueryRefresher } from './query-refresher';
import { createSessionService, type SessionService } from './session';
import { createTokenCache } from './token-cache';

/** The dependencies of the feature services. */
export interface CoreServices {
  config: AppConfig;
  gateways: Gateways;
  apiClient: ApiClient;
  queryClient: QueryClient;
  refreshQueries: QueryRefresher;
  session: SessionService;
  preferences: PreferencesService;
  live: LiveService;
}

export interface AppServices extends CoreServices {
  contacts: ContactsService;
  notifications: NotificationsService;
  gifts: GiftsService;
  audienceSelection: ResultChannel<string[]>;
  /** The edits of invite lists whose save failed, by event ID. */
  unsavedInviteChanges: Map<string, ListChanges>;
  /** Loads the preferences, the session and the account's local data, without a request. */
  restore: () => Promise<void>;
}

export function createAppServices(gateways: Gateways, config: AppConfig): AppServices {
  const core = createCoreServices(gateways, config);
  registerLanguageSync(core);
  const contacts = createContactsService(core);
  return {
    ...core,
    contacts,
    notifications: createNotificationsService(core, contacts),
    gifts: createGiftsService(core),
    audienceSelection: createResultChannel(),
    unsavedInviteChanges: new Map(),
    async restore() {
      if (!core.session.store.getState().user) await core.preferences.restore();
      await core.session.restore();
    },
  };
}

function createCoreServices(gateways: Gateways, config: AppConfig): CoreServices {
  const { files, network, storage } = gateways;
  const apiClient = createApiClient({
    baseUrl: config.apiBaseUrl,
    network,
    getToken: () => session.getToken(),
    onUnauthorized: () => void session.end('expired'),
  });
  const tokenStorage = createTokenCache(gateways.tokenStorage);
  const session: SessionService = createSessionService({ apiClient, files, storage, tokenStorage });
  const queryClient = createQueryClient(network);
  const refreshQueries = createQueryRefresher(queryClient);
  session.addListener(
    createQueryPersistence({ queryClient, storage, appVersion: config.appVersion }),
  );
  const preferences = createPreferencesService(gateways);
  const live = createLiveService({ config, gateways, session });
  return { config, gateways, apiClient, queryClient, refreshQueries, session, preferences, live };
}
