/** Returns a promise that a service can wait for, and the function that resolves it. */
export function createDeferred(): [promise: Promise<void>, resolve: () => void] {
  let resolve = (): void => {};
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return [promise, resolve];
}
