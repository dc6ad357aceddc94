/** Holds the session token in the platform keystore. */
export interface TokenStore {
  loadToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  clearToken: () => Promise<void>;
}
