import Constants from 'expo-constants';

import type { AppConfig } from '@/types/app-config';

/** Reads the values that app.config.ts embedded at build time. */
export function readAppConfig(): AppConfig {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof apiBaseUrl !== 'string') throw new Error('API_BASE_URL was not set at build time');
  return { apiBaseUrl, appVersion: Constants.expoConfig?.version ?? '' };
}
