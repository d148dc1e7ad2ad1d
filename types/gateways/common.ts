export type Unsubscribe = () => void;

/** `undetermined`: the system prompt has not been answered yet. */
export type PermissionState = 'undetermined' | 'granted' | 'denied';

/** A file on the device that the user picked or captured. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}
