const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, before the cleanups that were registered earlier. */
export function registerCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
}

afterEach(runCleanups);
