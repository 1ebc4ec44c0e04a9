import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { dayOf } from "../../data/days";
import { timeOf, topicIdOf } from "../../data/entry";
import { type Clock, formatDay } from "../../data/timeText";
import type { Entry, Topic } from "../../data/types";
import { space } from "../../styles/tokens";
import { surfaces } from "../base/surfaces";
import { EntryLine } from "./EntryLine";

/** Something to show before the entries that, like them, is mounted only while in view. */
export interface LeadingCard {
  type: "card";
  id: string;
  content: ReactNode;
}

type Item = Entry | LeadingCard;

interface Props {
  items: Item[];
  topics: Topic[];
  clock: Clock;
  header: ReactNode;
  /** The list goes back to its top whenever this changes. */
  topKey: string;
  onEndReached: () => void;
}

// Holding the first visible row in place would put a new entry above the screen.
const FOLLOW_THE_TOP = { disabled: true };
const CONTENT = { paddingBottom: space.gutter };

const dayOfItem = (item: Item | undefined) =>
  item && item.type !== "card" ? dayOf(timeOf(item)) : null;

export function EntryList({ items, topics, clock, header, topKey, onEndReached }: Props) {
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop({ animated: false });
  }, [topKey]);

  function renderItem({ item, index }: { item: Item; index: number }) {
    if (item.type === "card")
      return <View style={[surfaces.column, styles.card]}>{item.content}</View>;
    const day = dayOf(timeOf(item));
    return (
      <EntryLine
        entry={item}
        topic={topics.find(({ id }) => id === topicIdOf(item))!}
        clock24h={clock.clock24h}
        heading={day === dayOfItem(items[index - 1]) ? undefined : formatDay(day, clock.today)}
        endsDay={day !== dayOfItem(items[index + 1])}
      />
    );
  }

  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      ListHeaderComponent={
        <View style={[surfaces.column, styles.card, styles.header]}>{header}</View>
      }
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.md },
  header: { gap: space.md, paddingTop: space.sm },
});
