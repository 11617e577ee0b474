/** Returns a rejection handler for an operation whose failure must not interrupt the caller. */
export function logFailure(operationName: string): (error: unknown) => void {
  return (error) => console.warn(`${operationName} failed`, error);
}
