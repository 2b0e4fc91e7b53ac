export function useIntegrationEffects(): void {}
