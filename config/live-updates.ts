export const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 25 seconds. */
export const RECEIVE_TIMEOUT_MS = 60_000;
/** How long cached data waits for the server's `resync` after a launch or a resume. */
export const RESYNC_TIMEOUT_MS = 2_000;
