import { isTransientError } from "@homeround/api-client";
import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button, Notice } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { ErrorState, ListSkeleton } from "./states";

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "error" | "dataUpdatedAt" | "refetch">;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error and denied states, and marks data whose refetch failed. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>) {
  const { formatRecentTime } = useTimeFormat();
  const { data, error } = query;
  const refetchQuery = () => void query.refetch();

  if (error && (data === undefined || !isTransientError(error))) {
    return <ErrorState error={error} onRetry={refetchQuery} />;
  }
  if (data === undefined) return skeleton;
  return (
    <>
      {error && (
        <div className="mb-3">
          <Notice role="status" tone="warning">
            This may be out of date. Last updated {formatRecentTime(query.dataUpdatedAt)}.{" "}
            <button
              type="button"
              onClick={refetchQuery}
              className="font-semibold underline active:opacity-70"
            >
              Try again
            </button>
          </Notice>
        </div>
      )}
      {children(data)}
    </>
  );
}

export function LoadMoreButton({ query }: { query: UseInfiniteQueryResult }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="outline"
      className="self-center"
      isLoading={query.isFetchingNextPage}
      onClick={() => void query.fetchNextPage()}
    >
      Show more
    </Button>
  );
}
