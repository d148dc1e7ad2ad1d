/** Encrypted storage of the session token. */
export interface TokenStorageGateway {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  removeToken: () => Promise<void>;
}

/** Unencrypted storage. Android cannot read back a value larger than 2 MB. */
export interface KeyValueStorageGateway {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  listKeys: () => Promise<readonly string[]>;
}
