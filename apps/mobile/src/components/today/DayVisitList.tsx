import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryStatus } from "@/components/common/QueryBoundary";
import { Button, EmptyState, useRefreshControl } from "@/components/ui";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useDayVisits } from "@/hooks/useVisits";
import type { Visit } from "@/lib/records";
import { findCurrentVisit } from "@/lib/visits";

import { DayProgress } from "./DayProgress";
import { DaySkeleton } from "./DaySkeleton";
import { VisitCard } from "./VisitCard";

interface DayVisitListProps {
  date: string;
  isToday: boolean;
  onReturnToToday: () => void;
}

export function DayVisitList({ date, isToday, onReturnToToday }: DayVisitListProps) {
  const { t } = useTranslation();
  const query = useDayVisits(date);
  const currentTime = useCurrentTime();
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlashListRef<Visit>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const visits = query.status === "content" ? query.data : [];
  const currentVisit = isToday ? findCurrentVisit(visits, currentTime) : undefined;
  const currentIndex = currentVisit ? visits.indexOf(currentVisit) : 0;

  // Later in the day the current visit is far down the list. Keep it, and the one before, in view.
  useEffect(() => {
    if (isListLoaded && currentIndex > 1) {
      void listRef.current?.scrollToIndex({ index: currentIndex - 1 });
    }
  }, [currentIndex, isListLoaded]);

  const list = (
    <FlashList
      ref={listRef}
      data={visits}
      extraData={currentVisit?.id}
      keyExtractor={(visit) => visit.id}
      getItemType={(visit) => (visit === currentVisit ? "current" : "other")}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onLoad={() => setIsListLoaded(true)}
      renderItem={({ item }) => (
        <View className="px-gutter pb-3">
          <VisitCard visit={item} date={date} isCurrent={item === currentVisit} />
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-3 px-gutter pb-3">
          {!isToday && (
            <Button
              label={t("today.backToToday")}
              icon="corner-up-left"
              variant="tinted"
              size="compact"
              onPress={onReturnToToday}
            />
          )}
          {visits.length > 0 && <DayProgress visits={visits} />}
          {query.status !== "content" && <QueryStatus query={query} skeleton={<DaySkeleton />} />}
          {query.status === "content" && visits.length === 0 && (
            <EmptyState
              icon="coffee"
              title={t("today.empty.title")}
              message={t("today.empty.message")}
            />
          )}
        </View>
      }
    />
  );

  // The age of cached visits stays outside the list, which may open already scrolled.
  return (
    <>
      {query.status === "content" && query.isStale && (
        <View className="px-gutter pb-2">
          <QueryStatus query={query} />
        </View>
      )}
      {list}
    </>
  );
}
