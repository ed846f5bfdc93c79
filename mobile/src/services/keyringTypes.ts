export interface Credentials {
  accessToken: string;
  refreshToken?: string;
  /** By this device's clock, so a wrong clock does no harm. */
  expiresAt: number;
}

/** The one place for tokens: the secure store on a phone, memory and a cookie in a browser. */
export interface Keyring {
  usesCookie: boolean;
  load: () => Promise<Credentials | null>;
  save: (credentials: Credentials) => Promise<void>;
  /** Puts the tokens out of use at once, keeping only what it takes to revoke them. */
  retire: () => Promise<void>;
  revokeRetired: (revoke: (refreshToken: string | undefined) => Promise<unknown>) => Promise<void>;
  /** For a browser, whose tabs share one sign-in. */
  onRetiredElsewhere?: (listener: () => void) => void;
}
