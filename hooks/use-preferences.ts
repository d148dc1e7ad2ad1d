import { useStore } from 'zustand';

import { useServices } from '@/providers/services-provider';
import type { Preferences } from '@/store/preferences-store';
import type { Language } from '@/types/generated';

export function usePreferences(): Preferences {
  return useStore(useServices().preferences.store);
}

export function useLanguage(): Language {
  const { preferences } = useServices();
  return useStore(preferences.store, preferences.getLanguage);
}
