import { formatDateTime } from "@homeround/formatting";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AccessDeniedState, ErrorState, OfflineState, SkeletonList, Text } from "@/components/ui";
import { useOrganisation } from "@/hooks/useCurrentWorker";
import type { QueryState } from "@/lib/query-state";

interface QueryStatusProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
}

/** Says why `query` has no content, or how old its content is. Draws nothing for fresh content. */
export function QueryStatus<Data>({ query, skeleton = <SkeletonList /> }: QueryStatusProps<Data>) {
  const { t } = useTranslation();
  const { timezone } = useOrganisation();
  switch (query.status) {
    case "loading":
      return skeleton;
    case "error":
      return <ErrorState onRetry={() => query.refetch()} />;
    case "offline":
      return <OfflineState onRetry={() => query.refetch()} />;
    case "denied":
      return <AccessDeniedState />;
    case "content":
      return (
        query.isStale && (
          <Text variant="caption" color="muted">
            {t("ui.lastUpdated", { time: formatDateTime(query.updatedAt, timezone) })}
          </Text>
        )
      );
  }
}

interface QueryBoundaryProps<Data> extends QueryStatusProps<Data> {
  children: (data: Data) => ReactNode;
}

/** Calls `children` only with loaded data, so a failed or pending load never looks empty. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>) {
  return (
    <>
      <QueryStatus query={query} skeleton={skeleton} />
      {query.status === "content" && children(query.data)}
    </>
  );
}
