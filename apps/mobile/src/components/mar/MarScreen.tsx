import { addMonths, formatMediumDate, formatMonth } from "@homeround/formatting";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { QueryStatus } from "@/components/common/QueryBoundary";
import { AllergyNotice } from "@/components/service-users/AllergyNotice";
import {
  BottomInset,
  Card,
  EmptyState,
  IconButton,
  navigateBack,
  Screen,
  Sheet,
  Skeleton,
  SkeletonGroup,
  Text,
} from "@/components/ui";
import { useMar } from "@/hooks/useServiceUsers";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import type { Mar } from "@/lib/records";

import { MarCellSheet } from "./MarCellSheet";
import { MarGrid } from "./MarGrid";
import type { CellAddress } from "./MarGridRow";
import { MarLegend } from "./MarLegend";

/** In a shorter window the legend would leave the grid too few rows, so it opens as a sheet. */
const MIN_HEIGHT_FOR_INLINE_LEGEND = 760;

function MonthPicker({ month, onChange }: { month: string; onChange: (month: string) => void }) {
  const { t } = useTranslation();
  return (
    <Card variant="unpadded" className="flex-1 flex-row items-center">
      <IconButton
        variant="plain"
        icon="chevron-left"
        accessibilityLabel={t("mar.previousMonth")}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="subheading"
        maxFontSizeMultiplier={1.5}
        className="flex-1 text-center"
      >
        {formatMonth(month)}
      </Text>
      <IconButton
        variant="plain"
        icon="chevron-right"
        accessibilityLabel={t("mar.nextMonth")}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Card>
  );
}

function MarSkeleton() {
  return (
    <SkeletonGroup>
      <Card className="gap-4">
        {Array.from({ length: 6 }, (_, rowIndex) => (
          <View key={rowIndex} className="flex-row items-center gap-2">
            <Skeleton className="mr-2 h-6 flex-1" />
            {Array.from({ length: 4 }, (_, dayIndex) => (
              <Skeleton key={dayIndex} className="h-10 w-10" />
            ))}
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

export function MarScreen({ serviceUserId }: { serviceUserId: string }) {
  const { t } = useTranslation();
  const { today } = useTimeFormatter();
  const { height, fontScale } = useWindowDimensions();
  const [month, setMonth] = useState(today.slice(0, 7));
  const [selectedCell, setSelectedCell] = useState<CellAddress | null>(null);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const query = useMar(serviceUserId, month);
  const mar = query.status === "content" ? query.data : undefined;
  const hasRows = mar !== undefined && mar.rows.length > 0;
  const isLegendInline = height / fontScale >= MIN_HEIGHT_FOR_INLINE_LEGEND;

  // Keeps the name in the header while another month loads.
  const [previousServiceUser, setPreviousServiceUser] = useState<Mar["service_user"]>();
  const serviceUser = mar?.service_user ?? previousServiceUser;

  function changeMonth(nextMonth: string) {
    setPreviousServiceUser(serviceUser);
    setMonth(nextMonth);
  }

  return (
    <Screen
      title={t("mar.title")}
      subtitle={
        serviceUser?.date_of_birth
          ? t("mar.subtitle", {
              name: serviceUser.full_name,
              date: formatMediumDate(serviceUser.date_of_birth),
            })
          : serviceUser?.full_name
      }
      onBack={navigateBack}
      toolbar={
        <View className="flex-row items-center gap-2">
          <MonthPicker month={month} onChange={changeMonth} />
          {hasRows && !isLegendInline && (
            <IconButton
              icon="help-circle"
              accessibilityLabel={t("mar.legend")}
              onPress={() => setIsLegendOpen(true)}
            />
          )}
        </View>
      }
      isScrollable={!hasRows}
    >
      {hasRows ? (
        <View className="flex-1 px-gutter">
          <View className="flex-1 gap-3">
            <QueryStatus query={query} />
            <ScrollView style={{ flexGrow: 0, flexShrink: 0, maxHeight: "30%" }}>
              <AllergyNotice allergies={mar.service_user.allergies} />
            </ScrollView>
            <MarGrid key={month} mar={mar} today={today} onSelectCell={setSelectedCell} />
            {isLegendInline && (
              <Card variant="unpadded" className="p-3">
                <MarLegend rows={mar.rows} />
              </Card>
            )}
          </View>
          <BottomInset />
          {selectedCell && (
            <MarCellSheet mar={mar} address={selectedCell} onClose={() => setSelectedCell(null)} />
          )}
          {isLegendOpen && (
            <Sheet title={t("mar.legend")} onClose={() => setIsLegendOpen(false)}>
              <MarLegend rows={mar.rows} />
            </Sheet>
          )}
        </View>
      ) : (
        <>
          <QueryStatus query={query} skeleton={<MarSkeleton />} />
          {mar && (
            <EmptyState icon="grid" title={t("mar.empty.title")} message={t("mar.empty.message")} />
          )}
        </>
      )}
    </Screen>
  );
}
