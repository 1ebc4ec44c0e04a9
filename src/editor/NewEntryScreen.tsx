import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { Segments } from "../components/forms/Segments";
import { FormScreen } from "../components/frames/FormScreen";
import { ScreenTitle } from "../components/frames/ScreenTitle";
import { BLOOD_PRESSURE } from "../data/entry";
import type { Entry } from "../data/types";
import { type FormExit, useFormExit } from "../hooks/useFormExit";
import { NewEventFields } from "./event/NewEventFields";
import { useNewEvent } from "./event/useNewEvent";
import { ReadingForm } from "./reading/ReadingForm";
import { useReadingDraft } from "./reading/useReadingDraft";

const MODES: Entry["type"][] = ["event", "reading"];

interface ModeChoice {
  mode: Entry["type"];
  onSwitch: (mode: Entry["type"]) => void;
}

export function NewEntryScreen() {
  const params = useLocalSearchParams<{ mode?: string }>();
  const [mode, setMode] = useState(MODES.find((known) => known === params.mode) ?? "event");
  const Form = mode === "event" ? NewEvent : NewReading;
  return <Form mode={mode} onSwitch={setMode} />;
}

function NewEvent(choice: ModeChoice) {
  const draft = useNewEvent();
  const exit = useFormExit(draft);
  return (
    <Frame {...choice} exit={exit}>
      <NewEventFields draft={draft} problems={exit.problems} />
    </Frame>
  );
}

function NewReading(choice: ModeChoice) {
  const draft = useReadingDraft();
  const exit = useFormExit(draft);
  return (
    <Frame {...choice} exit={exit}>
      <ReadingForm draft={draft} problems={exit.problems} />
    </Frame>
  );
}

function Frame({
  mode,
  onSwitch,
  exit,
  children,
}: ModeChoice & { exit: FormExit; children: ReactNode }) {
  return (
    <FormScreen isNew exit={exit}>
      <ScreenTitle>New entry</ScreenTitle>
      <Segments
        label="Type of entry"
        options={MODES}
        value={mode}
        nameOf={(option) => (option === "event" ? "Event" : BLOOD_PRESSURE.name)}
        onChange={(option) => option !== mode && exit.abandon(() => onSwitch(option))}
      />
      {children}
    </FormScreen>
  );
}
