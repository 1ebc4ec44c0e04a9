import dayjs from "dayjs";
import { memo } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../../components/base/AppText";
import { Dot } from "../../components/base/Dot";
import { Tappable } from "../../components/base/Tappable";
import type { Day, Topic } from "../../data/types";
import { space } from "../../styles/tokens";

interface Props {
  day: Day;
  today: Day;
  chosen: boolean;
  topics: Topic[] | undefined;
  onChoose: (day: Day) => void;
}

export const DayCell = memo(function DayCell({ day, today, chosen, topics, onChoose }: Props) {
  const date = dayjs(day);
  const isToday = day === today;
  const words = [
    date.format("dddd D MMMM YYYY"),
    isToday && "today",
    chosen && "shown",
    ...(topics ?? []).map(({ name }) => name),
  ];
  return (
    <Tappable
      aria-label={words.filter(Boolean).join(", ")}
      disabled={day > today}
      onPress={() => onChoose(day)}
      style={[styles.cell, chosen && !isToday && styles.chosen]}
    >
      <AppText as="day" style={isToday && styles.today}>
        {date.date()}
      </AppText>
      {topics && (
        <View style={styles.dots}>
          {topics.map(({ id, color }) => (
            <Dot key={id} color={color} diameter={6} />
          ))}
        </View>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create((theme) => ({
  cell: {
    flex: 1,
    alignItems: "center",
    gap: space.hair,
    paddingVertical: space.xs,
    borderRadius: space.md,
  },
  chosen: { backgroundColor: theme.colors.canvas },
  today: { borderBottomWidth: 2, borderColor: theme.colors.text },
  dots: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 3, maxWidth: 36 },
}));
