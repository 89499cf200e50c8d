/** Settles like `promise`, or rejects if `promise` is still pending after `timeoutMs`. */
export function applyTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  operationName: string,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`${operationName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
