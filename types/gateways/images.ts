import type { LocalFile, PermissionState } from './common';

/** Every returned file is a JPEG or PNG of at most 2,048 px on its longer side. */
export interface ImagesGateway {
  getCameraPermission: () => Promise<PermissionState>;
  /** Requests the permission if needed. Returns null when it is denied or the user cancels. */
  takePhoto: () => Promise<LocalFile | null>;
  /** Needs no permission. Returns an empty array when the user cancels. */
  pickImages: (limit: number) => Promise<LocalFile[]>;
}
