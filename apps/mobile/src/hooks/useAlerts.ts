import { keepPreviousData, useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useWorkerScope } from "@/contexts/RuntimeContext";
import {
  alertQueryKeys,
  createAlertsQuery,
  fetchAlertPage,
  markAlertRead,
  markAllAlertsRead,
} from "@/services/alerts.service";

import { useCachedQuery } from "./useCachedQuery";

export function useUnreadAlertCount(): number {
  const query = useCachedQuery(createAlertsQuery());
  return query.status === "content" ? query.data.unread_count : 0;
}

/** Only the first page is stored on the device. Later pages load as the list scrolls. */
export function useAlertList() {
  const { api } = useWorkerScope();
  const query = useCachedQuery(createAlertsQuery());
  const firstPage = query.status === "content" ? query.data : undefined;
  const cursor = firstPage?.next_cursor ?? undefined;
  const [isPaging, setIsPaging] = useState(false);
  const laterPages = useInfiniteQuery({
    queryKey: alertQueryKeys.laterPages(cursor),
    queryFn: ({ pageParam }) => fetchAlertPage(api, pageParam),
    initialPageParam: cursor,
    getNextPageParam: (page) => page.next_cursor,
    enabled: isPaging && cursor !== undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const pages = firstPage ? [firstPage, ...((cursor && laterPages.data?.pages) || [])] : [];
  const hasNextPage = Boolean(pages.at(-1)?.next_cursor);

  return {
    query,
    alerts: pages.flatMap((page) => page.items),
    unreadCount: firstPage?.unread_count ?? 0,
    hasNextPage,
    isLoadingNextPage: laterPages.isFetching,
    hasNextPageFailed: laterPages.isError,
    loadNextPage: () => {
      if (!hasNextPage || laterPages.isFetching) return;
      if (isPaging) void laterPages.fetchNextPage();
      else setIsPaging(true);
    },
  };
}

/** A failed request leaves its alerts unread, which is also how the office sees them. */
export function useAlertMutations() {
  const { api, queryClient } = useWorkerScope();
  const onSuccess = () => queryClient.invalidateQueries({ queryKey: alertQueryKeys.all });
  return {
    markRead: useMutation({ mutationFn: (id: string) => markAlertRead(api, id), onSuccess }),
    markAllRead: useMutation({
      mutationFn: (createdUntil?: string) => markAllAlertsRead(api, createdUntil),
      onSuccess,
    }),
  };
}
