export type SerialExecutor = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Runs operations one at a time, in call order. A failed operation does not stop the next. */
export function createSerialExecutor(): SerialExecutor {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
