export function createFakeEventModeServices() {
  return {};
}
