import type { LinksGateway } from '@/types/gateways';

import type { DeviceLog, DeviceStore } from './device-state';

export interface LinksStandIn extends LinksGateway {
  /** Simulates a link that is opened while the app runs. */
  receiveUrl: (url: string) => void;
}

export function createLinksStandIn(store: DeviceStore, log: DeviceLog): LinksStandIn {
  const listeners = new Set<(url: string) => void>();
  return {
    openUrl: async (url) => void log.openedUrls.push(url),
    openInAppBrowser: async (url) => void log.inAppBrowserUrls.push(url),
    openSettings: async () => void (log.settingsOpenCount += 1),
    getInitialUrl: async () => store.getState().initialUrl,
    addUrlListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    receiveUrl: (url) => listeners.forEach((listener) => listener(url)),
    shareText: async (text) => void log.sharedTexts.push(text),
    composeSms: async (phoneE164, body) => void log.smsDrafts.push({ phoneE164, body }),
    copyText: async (text) => void log.copiedTexts.push(text),
  };
}
