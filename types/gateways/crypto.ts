export interface CryptoGateway {
  /** Returns the lowercase hexadecimal SHA-256 digest of the UTF-8 encoding of `text`. */
  computeSha256: (text: string) => Promise<string>;
  createUuid: () => string;
}
