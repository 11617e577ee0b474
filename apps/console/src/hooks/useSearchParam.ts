import { type NavigateOptions, useSearchParams } from "react-router";

type SetSearchParam = (value: string | null, options?: NavigateOptions) => void;

/** State in one URL search parameter. Setting null removes it; other parameters are kept. */
export function useSearchParam(name: string): [string | null, SetSearchParam] {
  const [searchParams, setSearchParams] = useSearchParams();

  const setValue: SetSearchParam = (value, options) => {
    const nextParams = new URLSearchParams(searchParams);
    if (value === null) nextParams.delete(name);
    else nextParams.set(name, value);
    setSearchParams(nextParams, options);
  };

  return [searchParams.get(name), setValue];
}
