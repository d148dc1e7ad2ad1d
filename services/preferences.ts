import type { StoreApi } from 'zustand';

import { createPreferencesStore, type Preferences } from '@/store/preferences-store';
import type { Gateways } from '@/types/gateways';
import type { Language } from '@/types/generated';
import { ignoreError } from '@/utils/ignore-error';
import { readJson, writeJson } from '@/utils/storage';

const PREFERENCES_KEY = 'preferences/v1';

export interface PreferencesService {
  store: StoreApi<Preferences>;
  restore: () => Promise<void>;
  update: (changes: Partial<Preferences>) => Promise<void>;
  /** Returns the selected language, with `system` resolved. */
  getLanguage: () => Language;
}

export function createPreferencesService({ locale, storage }: Gateways): PreferencesService {
  const store = createPreferencesStore();
  return {
    store,
    async restore() {
      const preferences = await readJson<Preferences>(storage, PREFERENCES_KEY).catch(ignoreError);
      if (preferences) store.setState(preferences);
    },
    async update(changes) {
      store.setState(changes);
      await writeJson(storage, PREFERENCES_KEY, store.getState());
    },
    getLanguage() {
      const { language } = store.getState();
      if (language !== 'system') return language;
      return locale.getLanguageCodes().find((code) => code === 'ko' || code === 'en') ?? 'en';
    },
  };
}
