export type Unsubscribe = () => void;

export interface SecureStorage {
  /** key holds only letters, digits, ".", "-" and "_". */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ForegroundState {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface AuthenticationBrowser {
  /** The URL that ends a session. */
  returnUrl: string;
  /** Returns the URL that the session ended on, or null when the user closed the browser. */
  openSession(url: string): Promise<string | null>;
}

export interface ExternalApps {
  operatingSystem: 'ios' | 'android';
  /** Returns false when no installed app handles url. */
  openUrl(url: string): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
