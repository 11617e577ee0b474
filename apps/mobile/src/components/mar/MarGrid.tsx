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
const MIN_PINNED_WIDTH = 124;
const MIN_VISIBLE_DAY_COUNT = 2;

function DayHeader({ date, isToday }: { date: string; isToday: boolean }) {
  const day = parseISO(date);
  return (
    <View className={clsx("w-touch items-center py-2", isToday && "bg-primary-tint/60")}>
      <Text variant="micro" color={isToday ? "primary" : "muted"} maxFontSizeMultiplier={1.4}>
        {format(day, "EEE")}
      </Text>
      <Text
        variant="subheading"
        color={isToday ? "primary" : "foreground"}
        maxFontSizeMultiplier={1.4}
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

  // The pinned column takes the width that a whole number of days leaves.
  const fittingDayCount = Math.floor(
    (width - MIN_PINNED_WIDTH * Math.min(fontScale, 1.5)) / DAY_WIDTH,
  );
  const visibleDayCount = Math.min(dates.length, Math.max(MIN_VISIBLE_DAY_COUNT, fittingDayCount));
  const pinnedWidth = width - visibleDayCount * DAY_WIDTH;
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
    const x = Math.max(0, dates.indexOf(today) + 1 - visibleDayCount) * DAY_WIDTH;
    scrollX.setValue(x);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      horizontal
      bounces={false}
      overScrollMode="never"
      snapToInterval={DAY_WIDTH}
      persistentScrollbar
      scrollEventThrottle={1}
      onScroll={handleScroll}
      onContentSizeChange={scrollToToday}
    >
      <View style={{ width: pinnedWidth + dates.length * DAY_WIDTH }}>
        <View aria-hidden className="flex-row border-b border-border">
          <PinnedCell column={column} />
          {dates.map((date) => (
            <DayHeader key={date} date={date} isToday={date === today} />
          ))}
        </View>
        <FlatList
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
  const [width, setWidth] = useState(0);
  return (
    <Card variant="unpadded" className="shrink">
      <View className="shrink" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <ScrollingGrid key={width} {...props} width={width} />
      </View>
    </Card>
  );
}
