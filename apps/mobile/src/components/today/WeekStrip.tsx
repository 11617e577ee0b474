import { formatLongDate, formatShortDate } from "@homeround/formatting";
import { clsx } from "clsx";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";

import { Text } from "@/components/ui";
import { listWeekDates } from "@/lib/calendar";

/** The gutter less a tab's padding. It gives way so that seven tabs fit in 360 points. */
const SIDE_MARGIN = 18;

interface DayTabProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

function DayTab({ date, isSelected, isToday, onPress }: DayTabProps) {
  const [weekday, dayOfMonth] = formatShortDate(date).split(" ");
  const unselectedColor = isToday ? "primary" : undefined;
  const color = isSelected ? "on-primary" : unselectedColor;
  return (
    <Pressable
      role="tab"
      aria-label={formatLongDate(date)}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-w-touch grow px-0.5 active:opacity-70"
    >
      <View
        className={clsx(
          "items-center rounded-control border-2 px-1 py-1.5",
          isSelected ? "bg-primary" : "bg-surface",
          isSelected || isToday ? "border-primary" : "border-surface",
        )}
      >
        <Text variant="caption" color={color ?? "muted"}>
          {weekday}
        </Text>
        <Text variant="subheading" color={color}>
          {dayOfMonth}
        </Text>
      </View>
    </Pressable>
  );
}

interface WeekStripProps {
  date: string;
  today: string;
  onSelect: (date: string) => void;
}

/** Scrolls only when seven touch targets do not fit: on a narrow phone, or with large text. */
export function WeekStrip({ date, today, onSelect }: WeekStripProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const weekDates = listWeekDates(date);
  const selectedCenterX = ((weekDates.indexOf(date) + 0.5) / weekDates.length) * contentWidth;
  const scrollX = Math.max(0, selectedCenterX - viewportWidth / 2);

  useEffect(() => scrollViewRef.current?.scrollTo({ x: scrollX, animated: false }), [scrollX]);

  return (
    <View className="-mx-gutter">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        style={{ flexGrow: 0 }}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center px-2.5"
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
      >
        <View
          role="tablist"
          aria-label={t("today.weekDays")}
          className="flex-row"
          style={{ minWidth: Math.max(0, viewportWidth - 2 * SIDE_MARGIN) }}
        >
          {weekDates.map((weekDate) => (
            <DayTab
              key={weekDate}
              date={weekDate}
              isSelected={weekDate === date}
              isToday={weekDate === today}
              onPress={() => onSelect(weekDate)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
