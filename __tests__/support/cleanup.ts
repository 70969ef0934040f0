const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function registerCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

/** Waits until every promise chain that needs no timer has run. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});
