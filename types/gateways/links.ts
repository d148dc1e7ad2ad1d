import type { Unsubscribe } from './common';

export interface LinksGateway {
  /** Opens the app that handles `url`. Rejects when no app does. */
  openUrl: (url: string) => Promise<void>;
  /** Unlike `openUrl`, never routes one of this app's own links back to the app. */
  openInAppBrowser: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Returns the link that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  addUrlListener: (listener: (url: string) => void) => Unsubscribe;
  shareText: (text: string) => Promise<void>;
  /** Opens the messaging app with a draft. */
  composeSms: (phoneE164: string, body: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}
