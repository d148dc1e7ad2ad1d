const RESERVED_CHARACTERS = /[\p{Cc}\\/:*?"<>|#%[\]^`{}]/gu;
// File systems allow 255 bytes, and a code point takes at most 4.
const MAX_STEM_CODE_POINTS = 60;

/** Makes a name that contains user text valid in a path and a file URI. Keeps the extension. */
export function sanitizeFileName(name: string): string {
  const extension = /\.\w{1,8}$/.exec(name)?.[0] ?? '';
  const stem = name.slice(0, name.length - extension.length).replace(RESERVED_CHARACTERS, '_');
  return [...stem].slice(0, MAX_STEM_CODE_POINTS).join('') + extension;
}
