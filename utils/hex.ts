const HEX_BY_BYTE = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

export function encodeHex(buffer: ArrayBuffer): string {
  return new Uint8Array(buffer).reduce((hex, byte) => hex + HEX_BY_BYTE[byte], '');
}
