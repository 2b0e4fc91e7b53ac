export function useImportEffects(): void {}
