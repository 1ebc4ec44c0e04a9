import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { extent } from "d3-array";
import { useRef, useState } from "react";
import { View } from "react-native";

import { Button } from "../../components/base/Button";
import { surfaces } from "../../components/base/surfaces";
import { ReadFailure } from "../../components/feedback/ReadFailure";
import { SheetActions, SheetBody } from "../../components/frames/SheetBody";
import { dayOf, shiftDay } from "../../data/days";
import { timeOf } from "../../data/entry";
import type { Day } from "../../data/types";
import { useDevice } from "../../hooks/useDevice";
import { useOldestEntryQuery } from "../../store/reads";
import { type DayChoice, MonthCard } from "./MonthCard";
import { monthOf, monthsBetween } from "./monthLayout";

/** Every month from the journal's first to this one. Only those in view are mounted and read. */
export function Months({ chosen: latestChoice, today, onChoose }: DayChoice) {
  // As it was on opening, or a choice would redraw the sheet while it closes.
  const [chosen] = useState(latestChoice);
  const list = useRef<FlashListRef<Day>>(null);
  // Opened far down a long list, FlashList first draws the wrong months. So earlier ones come as needed.
  const [monthsBefore, setMonthsBefore] = useState(3);
  const { firstWeekday } = useDevice().locale();
  const { data: oldest, isError, refetch } = useOldestEntryQuery();
  if (isError) {
    return (
      <SheetBody>
        <ReadFailure onRetry={refetch} />
      </SheetBody>
    );
  }
  if (oldest === undefined) return null;

  const firstDay = oldest ? dayOf(timeOf(oldest)) : today;
  const lastMonth = shiftDay(monthOf(today), -1);
  const [from, to] = extent([firstDay, lastMonth, chosen, today]);
  const allMonths = monthsBetween(from!, to!);
  const skipped = allMonths.indexOf(monthOf(chosen)) - monthsBefore;
  const months = skipped > 0 ? allMonths.slice(skipped) : allMonths;
  const index = months.indexOf(monthOf(chosen));

  return (
    <>
      <View style={surfaces.fill}>
        <FlashList
          ref={list}
          data={months}
          keyExtractor={(month) => month}
          initialScrollIndex={index}
          // The first scroll goes by estimated heights, and falls short.
          onLoad={() => list.current?.scrollToIndex({ index })}
          drawDistance={100}
          onStartReached={() => skipped > 0 && setMonthsBefore(monthsBefore + 24)}
          onStartReachedThreshold={0.5}
          renderItem={({ item }) => (
            <MonthCard
              month={item}
              firstWeekday={firstWeekday}
              chosen={chosen}
              today={today}
              onChoose={onChoose}
            />
          )}
        />
      </View>
      <SheetActions>
        <Button
          oneOf={2}
          label="First entry"
          disabled={!oldest}
          onPress={() => onChoose(firstDay)}
        />
        <Button oneOf={2} label="Today" onPress={() => onChoose(today)} />
      </SheetActions>
    </>
  );
}
