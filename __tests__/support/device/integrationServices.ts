export function createFakeIntegrationServices() {
  return {};
}
