import { useSearchParams } from "react-router";

/** Returns a function that gives the link which opens a visit's record over the current page. */
export function useVisitLink(): (visitId: string) => string {
  const [searchParams] = useSearchParams();
  return (visitId) => {
    const linkParams = new URLSearchParams(searchParams);
    linkParams.set("visit", visitId);
    return `?${linkParams}`;
  };
}
