export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  apiBaseUrl: string;
  appVersion: string;
}
