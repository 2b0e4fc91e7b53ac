export interface ImportDeviceServices {
  /**
   * Opens a consent page in the system browser, and resolves to the link that returns to the app.
   * Resolves to null when a later call supersedes this one.
   */
  authorizeInBrowser(url: string): Promise<string | null>;
}
