/** How long the store may take to list its offers or to present its purchase sheet. */
export const STORE_TIMEOUT_MS = 10_000;

/** Settles like `request`, or rejects after `STORE_TIMEOUT_MS`. */
export function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`The store did not answer within ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    request.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}
