import type { AxiosProgressEvent, AxiosResponse } from 'axios';

import type { FilesGateway, LocalFile } from '@/types/gateways';

const TRANSFER_TIMEOUT_MS = 120_000;
const DOWNLOAD_OPTIONS = { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS } as const;

interface UploadOptions {
  body: { file: Blob };
  bodySerializer: () => FormData;
  headers: Record<string, string>;
  timeout: number;
  onUploadProgress: (event: AxiosProgressEvent) => void;
}

/**
 * Returns the options with which a generated function sends `file` as the multipart field `file`.
 * `onProgress` receives a fraction from 0 to 1.
 */
export async function createUploadOptions(
  files: FilesGateway,
  file: LocalFile,
  onProgress?: (fraction: number) => void,
): Promise<UploadOptions> {
  const formData = new FormData();
  await files.appendToFormData(formData, 'file', file);
  return {
    body: { file: formData.get('file') as Blob },
    // The generated serializer would convert React Native's file reference to a JSON string.
    bodySerializer: () => formData,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
  };
}

/**
 * Downloads a file and opens the share sheet. `sendRequest` passes `options` to a generated
 * function. The body stays binary, because decoding it would drop a CSV file's byte order mark.
 */
export async function shareDownload(
  files: FilesGateway,
  fileName: string,
  sendRequest: (options: typeof DOWNLOAD_OPTIONS) => Promise<AxiosResponse<unknown>>,
): Promise<void> {
  const { data, headers } = await sendRequest(DOWNLOAD_OPTIONS);
  await files.shareFile({
    name: fileName,
    mimeType: (headers['content-type'] as string).replace(/;.*/, ''),
    content: new Uint8Array(data as ArrayBuffer),
  });
}
