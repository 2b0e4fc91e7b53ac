import type {Credentials, Registration} from '../../core/account/schemas';
import type {Write} from '../../core/records/writes';
import type {SocialCredential, SocialProvider, Unsubscribe} from '../device/systemServices';
import type {ApiClient} from './apiClient';

export interface Account {
  id: string;
  email: string;
  name: string;
}

export type SignInMethod = 'password' | SocialProvider;

export interface AuthService {
  /** Calls `listener` once the stored session is known, and after each sign-in and sign-out. */
  subscribe(listener: (account: Account | null) => void): Unsubscribe;
  signIn(credentials: Credentials): Promise<void>;
  signUp(registration: Registration): Promise<void>;
  signInWithProvider(provider: SocialProvider, credential: SocialCredential): Promise<void>;
  /** The e-mail is written in the language of the BCP 47 tag `locale`. */
  sendPasswordReset(email: string, locale: string): Promise<void>;
  listSignInMethods(): Promise<SignInMethod[]>;
  reauthenticateWithPassword(password: string): Promise<void>;
  reauthenticateWithProvider(provider: SocialProvider, credential: SocialCredential): Promise<void>;
  /** Requires a recent reauthentication, and signs the account out on other phones. */
  changePassword(newPassword: string): Promise<void>;
  signOut(): Promise<void>;
}

export interface VersionedDocument<Data = unknown> {
  data: Data;
  /** The server's `updatedAt`, in epoch microseconds. */
  version: number;
}

/** Commits can land out of timestamp order, but within this difference of versions: a minute. */
export const MAX_VERSION_SKEW = 60_000_000;

export interface CollectionObserver {
  /** A part of a collection's first read, latest first. */
  onPage(documents: VersionedDocument[]): void;
  /** The listener is current; `documents` have changed since the previous call. */
  onCurrent(documents: VersionedDocument[]): void;
  onDisconnect(): void;
  /** The listener has ended. */
  onError(error: Error): void;
}

/** The server refused an operation, and will refuse it again. */
export class WriteRejectedError extends Error {}

/** One account's part of Firestore. */
export interface RemoteDatabase {
  /** Without `afterVersion`, it first reads the collection's older documents in pages. */
  listen(
    collection: string,
    afterVersion: number | undefined,
    observer: CollectionObserver,
  ): Unsubscribe;
  /** Commits `writes` atomically, at most once for `operationId`. */
  commit(operationId: string, writes: Write[]): Promise<void>;
  /** Calls `onDelivered` once the running listeners have delivered what the operation changed. */
  watchReceipt(operationId: string, onDelivered: () => void, onError: () => void): Unsubscribe;
  /** Rejects when offline, as does `readCollection`. */
  readDocument<Data>(path: string): Promise<Data | undefined>;
  readCollection<Data>(path: string): Promise<Data[]>;
}

export interface Backend {
  auth: AuthService;
  /** Both services refuse to send anything while another account is signed in. */
  connectAccount(ownerId: string): {database: RemoteDatabase; api: ApiClient};
}
