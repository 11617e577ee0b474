import { clsx } from "clsx";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useMemo, useRef, useState } from "react";
import { Animated, FlatList, useWindowDimensions, View, type ScrollView } from "react-native";

import { Card, Divider, Text } from "@/components/ui";
import { getRowKey } from "@/lib/mar-cells";
import type { Mar } from "@/lib/records";

import { MarGridRow, type CellAddress } from "./MarGridRow";
import { PinnedCell } from "./PinnedCell";

/** Equals the `w-touch` class of the cells. */
const DAY_WIDTH = 48;
const MIN_PINNED_WIDTH = 116;
/** The visible edge of the next day, which shows that the grid scrolls. */
const NEXT_DAY_EDGE_WIDTH = 14;
const MIN_VISIBLE_DAY_COUNT = 2;
/** The gutters and the card borders on both sides. */
const CARD_INSET = 42;

function DayHeader({ date, isToday }: { date: string; isToday: boolean }) {
  const day = parseISO(date);
  return (
    <View className={clsx("w-touch items-center py-2", isToday && "bg-primary-tint/60")}>
      <Text variant="micro" color={isToday ? "primary" : "muted"} maxFontSizeMultiplier={1.3}>
        {format(day, "EEE")}
      </Text>
      <Text
        variant="subheading"
        color={isToday ? "primary" : "foreground"}
        maxFontSizeMultiplier={1.3}
      >
        {format(day, "d")}
      </Text>
    </View>
  );
}

interface MarGridProps {
  mar: Mar;
  today: string;
  onSelectCell: (address: CellAddress) => void;
}

/** The header and a virtualised list of rows share one horizontal scroll view, so they cannot drift. */
function ScrollingGrid({ mar, today, onSelectCell, width }: MarGridProps & { width: number }) {
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledToToday = useRef(false);
  const [scrollX] = useState(() => new Animated.Value(0));
  const dates = mar.rows[0]?.cells.map((cell) => cell.date) ?? [];

  const usableWidth = width - NEXT_DAY_EDGE_WIDTH;
  // The pinned column takes the width that a whole number of days leaves.
  const fittingDayCount = Math.floor(
    (usableWidth - MIN_PINNED_WIDTH * Math.min(fontScale, 1.5)) / DAY_WIDTH,
  );
  const visibleDayCount = Math.min(dates.length, Math.max(MIN_VISIBLE_DAY_COUNT, fittingDayCount));
  const pinnedWidth = Math.max(0, usableWidth - visibleDayCount * DAY_WIDTH);
  const contentWidth = pinnedWidth + dates.length * DAY_WIDTH;
  const column = useMemo(() => ({ width: pinnedWidth, scrollX }), [pinnedWidth, scrollX]);
  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      }),
    [scrollX],
  );

  function scrollToToday() {
    if (hasScrolledToToday.current) return;
    hasScrolledToToday.current = true;
    const todayOffset = (dates.indexOf(today) + 1 - visibleDayCount) * DAY_WIDTH;
    const x = Math.max(0, Math.min(todayOffset, contentWidth - width));
    scrollX.setValue(x);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      horizontal
      style={{ flexGrow: 0 }}
      bounces={false}
      overScrollMode="never"
      snapToInterval={DAY_WIDTH}
      persistentScrollbar
      scrollEventThrottle={1}
      onScroll={handleScroll}
      onContentSizeChange={scrollToToday}
    >
      <View style={{ width: contentWidth }}>
        <View aria-hidden className="flex-row border-b border-border">
          <PinnedCell column={column} />
          {dates.map((date) => (
            <DayHeader key={date} date={date} isToday={date === today} />
          ))}
        </View>
        <FlatList
          style={{ flexGrow: 0 }}
          data={mar.rows}
          keyExtractor={getRowKey}
          renderItem={({ item }) => (
            <MarGridRow
              row={item}
              month={mar.month}
              today={today}
              column={column}
              onSelectCell={onSelectCell}
            />
          )}
          ItemSeparatorComponent={Divider}
          initialNumToRender={10}
          maxToRenderPerBatch={4}
          windowSize={5}
          // Android clips by layout position, which would remove the translated pinned cells.
          removeClippedSubviews={false}
          nestedScrollEnabled
        />
      </View>
    </Animated.ScrollView>
  );
}

export function MarGrid(props: MarGridProps) {
  // The estimate is exact on a phone, which avoids mounting the grid twice.
  const [width, setWidth] = useState(Math.round(useWindowDimensions().width) - CARD_INSET);
  return (
    <Card variant="unpadded" className="shrink">
      <View
        className="shrink"
        onLayout={(event) => setWidth(Math.round(event.nativeEvent.layout.width))}
      >
        <ScrollingGrid key={width} {...props} width={width} />
      </View>
    </Card>
  );
}
