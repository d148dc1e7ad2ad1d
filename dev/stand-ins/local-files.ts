import type { LocalFile } from '@/types/gateways';

/** A PNG gradient of 4 by 3 pixels. */
export const SAMPLE_IMAGE = createLocalFile(
  'sample.png',
  'image/png',
  'iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAAGUlEQVR42mP4dW0pHDF8WtAERwzT3FLgCAAGIxclQ0Jg2wAAAABJRU5ErkJggg==',
);

/** Creates a file whose content is in its `data:` URI. */
export function createLocalFile(name: string, mimeType: string, base64Content: string): LocalFile {
  return { uri: `data:${mimeType};base64,${base64Content}`, name, mimeType };
}

export function readLocalFile({ uri, mimeType }: LocalFile): Blob {
  const binaryText = atob(uri.slice(uri.indexOf(',') + 1));
  const bytes = Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
  return new Blob([bytes], { type: mimeType });
}
