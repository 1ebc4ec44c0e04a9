import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { figuresInWords, formatEntryTimes, mainFigure, notesPreview } from "../../data/entryText";
import type { Entry, Topic } from "../../data/types";
import { radius, size, space } from "../../styles/tokens";
import { AppText } from "../base/AppText";
import { Dot } from "../base/Dot";
import { SectionHeading } from "../base/Label";
import { Row } from "../base/Row";
import { surfaces } from "../base/surfaces";
import { Tappable } from "../base/Tappable";
import { SeverityMeter } from "./SeverityMeter";

interface Props {
  entry: Entry;
  topic: Topic;
  clock24h: boolean;
  /** Given for the first entry of a day. */
  heading: string | undefined;
  endsDay: boolean;
}

/** One entry in a list. A day's lines join up into one card under its heading. */
export const EntryLine = memo(function EntryLine({
  entry,
  topic,
  clock24h,
  heading,
  endsDay,
}: Props) {
  const times = formatEntryTimes(entry, clock24h);
  const notes = notesPreview(entry.notes);
  const sentence = [topic.name, times, figuresInWords(entry), notes].filter(Boolean).join(", ");
  const beginsDay = heading !== undefined;
  return (
    <View style={[surfaces.column, styles.place, endsDay && styles.lastPlace]}>
      {beginsDay && <SectionHeading text={heading} />}
      <Tappable onPress={() => router.navigate(`/entry/${entry.id}`)}>
        {/* The button takes its name from this, which a phone must therefore not flatten away. */}
        <View
          collapsable={false}
          role="group"
          aria-label={sentence}
          style={styles.line(beginsDay, endsDay)}
        >
          <Row wrap spread>
            <Row>
              <Dot color={topic.color} />
              <AppText as="name">{topic.name}</AppText>
            </Row>
            <AppText as="value" style={styles.figure}>
              {mainFigure(entry)}
            </AppText>
          </Row>
          <Row wrap spread style={styles.indented}>
            <AppText as="time" tone="muted">
              {times}
            </AppText>
            {entry.type === "event" && entry.severity !== null && (
              <SeverityMeter severity={entry.severity} color={topic.color} />
            )}
            {entry.type === "reading" && entry.pulse !== null && (
              <AppText as="time" tone="muted">{`pulse ${entry.pulse}`}</AppText>
            )}
          </Row>
          {notes !== "" && (
            <AppText as="small" tone="secondary" numberOfLines={1} style={styles.indented}>
              {notes}
            </AppText>
          )}
        </View>
      </Tappable>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  place: { gap: space.md, paddingBottom: 1 },
  lastPlace: { paddingBottom: space.md },
  line: (first: boolean, last: boolean) => ({
    gap: space.hair,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopLeftRadius: first ? radius.card : 0,
    borderTopRightRadius: first ? radius.card : 0,
    borderBottomLeftRadius: last ? radius.card : 0,
    borderBottomRightRadius: last ? radius.card : 0,
    backgroundColor: theme.colors.card,
  }),
  figure: { marginLeft: "auto" },
  indented: { paddingLeft: size.dot + space.sm },
}));
