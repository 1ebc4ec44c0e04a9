import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { ReadFailure } from "../components/feedback/ReadFailure";
import { BackButton } from "../components/frames/BackButton";
import { Canvas } from "../components/frames/Canvas";
import { DeadEnd } from "../components/frames/DeadEnd";
import { Screen } from "../components/frames/Screen";
import { ScreenTitle } from "../components/frames/ScreenTitle";
import { useAppSelector } from "../hooks/useStore";
import { useEntryQuery } from "../store/reads";
import { EventDetail } from "./event/EventDetail";
import { ReadingDetail } from "./reading/ReadingDetail";

export function EntryDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currentData: stored, isError, refetch } = useEntryQuery(id);
  // An entry that is deleted here stays in view while the screen slides away.
  const [lastSeen, setLastSeen] = useState(stored);
  if (stored && stored !== lastSeen) setLastSeen(stored);
  const entry = stored ?? (lastSeen?.id === id ? lastSeen : undefined);

  const generation = useAppSelector((state) => state.journal.generation);
  const [openedIn] = useState(generation);

  if (generation !== openedIn || (!entry && stored === null)) {
    return (
      <DeadEnd
        title="This entry isn’t here"
        text="It may have been deleted, or replaced by a restore."
      />
    );
  }
  if (entry?.type === "event") return <EventDetail key={id} event={entry} />;
  if (entry?.type === "reading") return <ReadingDetail key={id} reading={entry} />;
  if (!isError) return <Canvas />;
  return (
    <Screen actions={<BackButton />}>
      <ScreenTitle>Entry</ScreenTitle>
      <ReadFailure onRetry={refetch} />
    </Screen>
  );
}
