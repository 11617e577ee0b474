import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Archive, Plus, Search, Users } from "react-feather";

import { MAX_SHORT_TEXT_LENGTH } from "@/components/form";
import { EmptyState, LoadMoreButton, Page, QueryContent } from "@/components/page";
import { Button, SearchInput, Select } from "@/components/ui";
import { useSearchParam } from "@/hooks/useSearchParam";
import { formatCount } from "@/lib/text";

import { AddServiceUserDialog } from "./details-dialogs";
import { type CareStatus, createServiceUsersQuery } from "./queries";
import { ServiceUserTable } from "./ServiceUserTable";

const STATUS_OPTIONS = [
  { value: "active", label: "Receiving care" },
  { value: "ended", label: "Care ended" },
];

function EmptyList({ status, search }: { status: CareStatus; search: string }) {
  if (search)
    return (
      <EmptyState
        icon={Search}
        title="Nobody matches"
        message="Check the spelling, or try part of the name or address."
      />
    );
  if (status === "ended")
    return (
      <EmptyState
        icon={Archive}
        title="Nobody's care has ended"
        message="When you end someone's care, their record is kept here."
      />
    );
  return (
    <EmptyState
      icon={Users}
      title="No service users yet"
      message="Add the first person you care for, then give them a schedule and their medicines."
    />
  );
}

export default function ServiceUsersPage() {
  const [statusParam, setStatusParam] = useSearchParam("status");
  const status = statusParam === "ended" ? "ended" : "active";
  // Not a search parameter, so that no name reaches the browser's history.
  const [search, setSearch] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const query = useInfiniteQuery({
    ...createServiceUsersQuery(status, search.trim()),
    placeholderData: keepPreviousData,
  });

  return (
    <Page
      title="Service users"
      actions={
        <Button icon={Plus} onClick={() => setIsAdding(true)}>
          Add service user
        </Button>
      }
    >
      <div className="flex flex-wrap items-center gap-3">
        <SearchInput
          label="Search by name or address"
          value={search}
          onChange={(text) => setSearch(text.slice(0, MAX_SHORT_TEXT_LENGTH))}
          className="w-80"
        />
        <Select
          aria-label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={(event) => setStatusParam(event.target.value, { replace: true })}
        />
        <p role="status" className="ml-auto text-label text-muted">
          {query.data &&
            `${query.hasNextPage ? "First " : ""}${formatCount(query.data.length, "person", "people")}`}
        </p>
      </div>
      <QueryContent query={query}>
        {(serviceUsers) =>
          serviceUsers.length > 0 ? (
            <ServiceUserTable serviceUsers={serviceUsers} />
          ) : (
            <EmptyList status={status} search={search.trim()} />
          )
        }
      </QueryContent>
      <LoadMoreButton query={query} />
      {isAdding && <AddServiceUserDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
