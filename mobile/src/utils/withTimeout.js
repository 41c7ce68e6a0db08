/** Rejects with `createError()` if `promise` has not settled within `timeoutMs`. */
export function withTimeout(promise, timeoutMs, createError) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createError()), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
