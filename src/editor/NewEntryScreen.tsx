import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { Segments } from "../components/forms/Segments";
import { FormScreen } from "../components/frames/FormScreen";
import { ScreenTitle } from "../components/frames/ScreenTitle";
import { BLOOD_PRESSURE } from "../data/entry";
import type { Entry } from "../data/types";
import { useFormExit } from "../hooks/useFormExit";
import type { EventProblems } from "./event/eventProblems";
import { NewEventFields } from "./event/NewEventFields";
import { useNewEvent } from "./event/useNewEvent";
import { ReadingForm } from "./reading/ReadingForm";
import type { ReadingProblems } from "./reading/readingInput";
import { useReadingDraft } from "./reading/useReadingDraft";

const MODES: Entry["type"][] = ["event", "reading"];

export function NewEntryScreen() {
  const params = useLocalSearchParams<{ mode?: string }>();
  const [mode, setMode] = useState(MODES.find((known) => known === params.mode) ?? "event");
  // Both drafts live here, so a look at the other mode loses nothing.
  const event = useNewEvent();
  const reading = useReadingDraft();
  const exit = useFormExit<EventProblems & ReadingProblems>({
    ...(mode === "event" ? event : reading),
    isChanged: event.isChanged || reading.isChanged,
  });

  return (
    <FormScreen isNew exit={exit}>
      <ScreenTitle>New entry</ScreenTitle>
      <Segments
        label="Type of entry"
        options={MODES}
        value={mode}
        nameOf={(option) => (option === "event" ? "Event" : BLOOD_PRESSURE.name)}
        onChange={(option) => {
          exit.hideProblems();
          setMode(option);
        }}
      />
      {mode === "event" ? (
        <NewEventFields draft={event} problems={exit.problems} />
      ) : (
        <ReadingForm draft={reading} problems={exit.problems} />
      )}
    </FormScreen>
  );
}
