import { type EntityType } from "@homeround/api-client";
import { infiniteQueryOptions, type QueryKey } from "@tanstack/react-query";

interface PagedQueryDefinition<Page> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page>;
  refetchOn: EntityType[];
  serviceUserId?: string;
}

/** Options for `useInfiniteQuery` on a list with `next_cursor`. Its data is the loaded items. */
export function createPagedQuery<Page extends { items: unknown[]; next_cursor: string | null }>({
  queryKey,
  fetchPage,
  refetchOn,
  serviceUserId,
}: PagedQueryDefinition<Page>) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap<Page["items"][number]>((page) => page.items),
    meta: { refetchOn, serviceUserId },
  });
}
