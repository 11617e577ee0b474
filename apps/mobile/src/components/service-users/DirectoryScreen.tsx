import type { Schemas } from "@homeround/api-client";
import { matchesSearch } from "@homeround/formatting";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryStatus } from "@/components/common/QueryBoundary";
import {
  Avatar,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  SearchField,
  useRefreshControl,
} from "@/components/ui";
import { useServiceUsers } from "@/hooks/useServiceUsers";

function DirectoryCard({ serviceUser }: { serviceUser: Schemas["DirectoryEntry"] }) {
  return (
    <View className="px-gutter pb-3">
      <ListCard>
        <ListRow
          leading={<Avatar name={serviceUser.full_name} />}
          title={serviceUser.full_name}
          description={serviceUser.address}
          onPress={() => router.navigate(`/service-users/${serviceUser.id}`)}
        />
      </ListCard>
    </View>
  );
}

export function DirectoryScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "serviceUsers.directory" });
  const query = useServiceUsers();
  const refreshControl = useRefreshControl(() => query.refetch());
  const [searchText, setSearchText] = useState("");
  const hasContent = query.status === "content";
  const serviceUsers = hasContent ? query.data : [];
  const hasServiceUsers = serviceUsers.length > 0;

  const emptyState = hasServiceUsers ? (
    <EmptyState icon="search" title={t("noMatchTitle")} message={t("noMatchMessage")} />
  ) : (
    <EmptyState icon="users" title={t("emptyTitle")} message={t("emptyMessage")} />
  );
  return (
    <Screen
      title={t("title")}
      subtitle={hasServiceUsers ? t("count", { count: serviceUsers.length }) : undefined}
      isScrollable={false}
      toolbar={
        hasContent && (
          <>
            {hasServiceUsers && (
              <SearchField
                accessibilityLabel={t("search")}
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
            <QueryStatus query={query} />
          </>
        )
      }
    >
      <FlashList
        data={serviceUsers.filter(({ full_name }) => matchesSearch(full_name, searchText))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DirectoryCard serviceUser={item} />}
        ListEmptyComponent={
          <View className="px-gutter pb-3">
            {hasContent ? emptyState : <QueryStatus query={query} />}
          </View>
        }
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Anchoring to a visible row would hide earlier matches when the search text changes.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}
