/** The Secret Manager secret that holds every secret setting as one JSON object. */
export const SECRETS_NAME = 'AFTERWORD_SECRETS';

/** The operator's settings by name. A feature whose settings are missing is disabled. */
export type Settings = Partial<Record<string, string>>;

export function readSettings(environment: Settings): Settings {
  return {...environment, ...JSON.parse(environment[SECRETS_NAME] ?? '{}')};
}
