export interface AppConfig {
  firebase: {apiKey: string; projectId: string; appId?: string};
  /** The address of the `afterword-api` function. */
  apiUrl: string;
  /** Replaces Google's Auth and Firestore hosts. */
  serviceHosts?: {authUrl: string; firestoreHost: string; firestorePort: number};
}
