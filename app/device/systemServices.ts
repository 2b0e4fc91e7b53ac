import type {ComponentType, ReactElement} from 'react';
import type {AuthPersistence} from '../services/firebaseBackend';

export type Unsubscribe = () => void;

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and with each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type PermissionName = 'microphone' | 'notifications';

export interface Permissions {
  /** Asks when the system still allows asking, and resolves to whether it is granted. */
  request(name: PermissionName): Promise<boolean>;
  isGranted(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface RegionalSettings {
  /** BCP 47 tags, most preferred first. Never empty. */
  languageTags: string[];
  /** ISO 3166-1 code. */
  region: string;
  timeZone: string;
  uses24HourClock: boolean;
}

export type SocialProvider = 'apple' | 'google';

export interface SocialCredential {
  idToken: string;
  rawNonce?: string;
  /** Apple sends the name only at the first authorization, and outside the token. */
  name?: string;
  /** Apple's single-use code, which the server needs to revoke the authorization. */
  authorizationCode?: string;
}

export interface SocialSignIn {
  providers: SocialProvider[];
  /** Resolves to null when the owner cancels. */
  authorize(provider: SocialProvider): Promise<SocialCredential | null>;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning';

export interface PagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  children: ReactElement[];
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** The picker changes only the part of this instant that `mode` names. */
  value: number;
  maximumValue?: number;
  /** Called once the picker has left the screen, with null when it was cancelled. */
  onClose: (value: number | null) => void;
}

export interface SystemServices {
  appVersion: string;
  storage: KeyValueStorage;
  authPersistence: AuthPersistence;
  network: NetworkMonitor;
  permissions: Permissions;
  socialSignIn: SocialSignIn;
  getRegionalSettings(): RegionalSettings;
  playHaptic(feedback: HapticFeedback): void;
  copyText(text: string): void;
  openUrl(url: string): Promise<void>;
  Pager: ComponentType<PagerProps>;
  /** Opens when it mounts. Screens use it through `useDateTimePicker`. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
