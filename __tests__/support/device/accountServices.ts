export function createFakeAccountServices() {
  return {crashReporter: {async sendReport() {}}};
}
