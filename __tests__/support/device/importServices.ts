export function createFakeImportServices() {
  return {};
}
