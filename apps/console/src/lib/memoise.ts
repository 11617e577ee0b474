/** Caches the result for each argument, for as long as the returned function is referenced. */
export function memoiseResults<Argument, Result extends string | boolean>(
  computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new Map<Argument, Result>();
  return (argument) => {
    const result = results.get(argument) ?? computeResult(argument);
    results.set(argument, result);
    return result;
  };
}
