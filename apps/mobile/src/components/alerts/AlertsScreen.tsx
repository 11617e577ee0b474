import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryStatus } from "@/components/common/QueryBoundary";
import { Button, EmptyState, Notice, Screen, Section, useRefreshControl } from "@/components/ui";
import { useAlertList, useAlertMutations } from "@/hooks/useAlerts";
import { useOrganisation } from "@/hooks/useCurrentWorker";
import { useDayLabel } from "@/hooks/useDayLabel";
import { type Alert, buildAlertListRows, isVisitUnavailable } from "@/lib/alerts";

import { AlertCard } from "./AlertCard";
import { NotificationPermissionNotice } from "./NotificationPermissionNotice";
import { UnavailableVisitDialog } from "./UnavailableVisitDialog";

function DateHeading({ date }: { date: string }) {
  return <Section title={useDayLabel(date)} />;
}

export function AlertsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "alerts" });
  const { timezone } = useOrganisation();
  const { query, alerts, unreadCount, ...paging } = useAlertList();
  const { markRead, markAllRead } = useAlertMutations();
  const refreshControl = useRefreshControl(() => query.refetch());
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasContent = query.status === "content";
  const hasUnread = unreadCount > 0;
  const subtitle = hasUnread ? t("unreadCount", { count: unreadCount }) : t("allRead");

  function openAlert(alert: Alert): void {
    if (alert.read_at === null) markRead.mutate(alert.id);
    if (isVisitUnavailable(alert)) setIsDialogOpen(true);
    else if (alert.visit_id) router.navigate(`/visits/${alert.visit_id}`);
    else if (alert.service_user_id) router.navigate(`/service-users/${alert.service_user_id}`);
  }

  return (
    <Screen
      title={t("title")}
      subtitle={alerts.length > 0 ? subtitle : undefined}
      isScrollable={false}
      trailing={
        hasUnread && (
          <Button
            variant="link"
            label={t("markAllRead")}
            isDisabled={markAllRead.isPending}
            onPress={() => markAllRead.mutate(alerts[0]?.created_at)}
          />
        )
      }
      toolbar={
        markAllRead.isError && hasUnread ? (
          <Notice tone="danger" message={t("markAllFailed")} isAlert />
        ) : (
          hasContent && query.isStale && <QueryStatus query={query} />
        )
      }
    >
      <FlashList
        data={buildAlertListRows(alerts, timezone)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => (
          <View className="px-gutter pb-3">
            {row.type === "date" ? (
              <DateHeading date={row.date} />
            ) : (
              <AlertCard alert={row.alert} onPress={() => openAlert(row.alert)} />
            )}
          </View>
        )}
        ListHeaderComponent={NotificationPermissionNotice}
        ListEmptyComponent={
          <View className="px-gutter pb-3">
            {hasContent ? (
              <EmptyState icon="bell" title={t("emptyTitle")} message={t("emptyMessage")} />
            ) : (
              <QueryStatus query={query} />
            )}
          </View>
        }
        ListFooterComponent={
          paging.hasNextPage ? (
            <View className="gap-3 px-gutter pb-3">
              {paging.hasNextPageFailed && <Notice tone="warning" message={t("loadOlderFailed")} />}
              <Button
                variant="tinted"
                label={t("loadOlder")}
                isLoading={paging.isLoadingNextPage}
                onPress={paging.loadNextPage}
              />
            </View>
          ) : null
        }
        onEndReached={paging.hasNextPageFailed ? undefined : paging.loadNextPage}
        refreshControl={refreshControl}
        // Anchoring to a visible row would leave a new alert above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {isDialogOpen && <UnavailableVisitDialog onClose={() => setIsDialogOpen(false)} />}
    </Screen>
  );
}
