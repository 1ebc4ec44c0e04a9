import dayjs from "dayjs";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../../components/base/AppText";
import { Card } from "../../components/base/Card";
import { surfaces } from "../../components/base/surfaces";
import { ReadFailure } from "../../components/feedback/ReadFailure";
import { spanOfDays } from "../../data/days";
import type { Day } from "../../data/types";
import { useAppSelector } from "../../hooks/useStore";
import { useTopicsByDayQuery } from "../../store/reads";
import { selectTopics } from "../../store/slices/journal";
import { size, space } from "../../styles/tokens";
import { DayCell } from "./DayCell";
import { weekdayInitials, weeksOf } from "./monthLayout";

export interface DayChoice {
  chosen: Day;
  today: Day;
  onChoose: (day: Day) => void;
}

interface Props extends DayChoice {
  month: Day;
  firstWeekday: number;
}

export function MonthCard({ month, firstWeekday, chosen, today, onChoose }: Props) {
  const topics = useAppSelector(selectTopics);
  const weeks = weeksOf(month, firstWeekday);
  const days = weeks.flat().filter((day) => day !== null);
  const {
    currentData: idsByDay,
    isError,
    refetch,
  } = useTopicsByDayQuery(spanOfDays(month, days.at(-1)));

  function topicsOn(day: Day) {
    const ids = idsByDay?.[days.indexOf(day)];
    return ids?.length ? topics.filter(({ id }) => ids.includes(id)) : undefined;
  }

  return (
    <View aria-busy={!idsByDay && !isError} style={styles.month}>
      <AppText role="heading" aria-level={3} as="title" style={styles.name}>
        {dayjs(month).format("MMMM ")}
        <AppText tone="muted">{dayjs(month).year()}</AppText>
      </AppText>
      {isError && <ReadFailure onRetry={refetch} />}
      <Card style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {weekdayInitials(firstWeekday).map((initial, column) => (
            <AppText key={column} as="tick" tone="muted" centered style={surfaces.fill}>
              {initial}
            </AppText>
          ))}
        </View>
        {weeks.map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) =>
              day ? (
                <DayCell
                  key={column}
                  day={day}
                  today={today}
                  chosen={day === chosen}
                  topics={topicsOn(day)}
                  onChoose={onChoose}
                />
              ) : (
                <View key={column} style={surfaces.fill} />
              ),
            )}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  month: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  name: { paddingHorizontal: space.sm, textTransform: "lowercase" },
  // On the narrowest phones it eats into the gutters to keep each day wide enough for a thumb.
  grid: {
    alignSelf: "center",
    width: "100%",
    minWidth: 7 * size.target,
    gap: space.hair,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    backgroundColor: theme.colors.raised,
  },
  week: { flexDirection: "row" },
}));
