import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { extent } from "d3-array";
import { useRef } from "react";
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
export function Months(choice: DayChoice) {
  const { chosen, today, onChoose } = choice;
  const list = useRef<FlashListRef<Day>>(null);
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
  const months = monthsBetween(from!, to!);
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
          renderItem={({ item }) => (
            <MonthCard month={item} firstWeekday={firstWeekday} {...choice} />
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
