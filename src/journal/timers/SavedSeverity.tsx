import { useState } from "react";

import { InlineError } from "../../components/feedback/InlineError";
import { SeveritySlider } from "../../components/forms/SeveritySlider";
import type { EventEntry } from "../../data/types";
import { useKindOf } from "../../hooks/useKindOf";
import { useAppDispatch } from "../../hooks/useStore";
import { editEvent } from "../../store/writes/entries";
import { useEveryWrite } from "../useEveryWrite";

/** A slider with no Save: each choice is written at once. */
export function SavedSeverity({ event }: { event: EventEntry }) {
  const dispatch = useAppDispatch();
  const { color } = useKindOf(event);
  const { write, error } = useEveryWrite();
  // Keeps the thumb from jumping back while the write is under way.
  const [writing, setWriting] = useState<number | null>(null);

  function rate(severity: number) {
    setWriting(severity);
    void write(dispatch(editEvent(event.id, { severity }))).finally(() =>
      setWriting((latest) => (latest === severity ? null : latest)),
    );
  }

  return (
    <>
      <SeveritySlider value={writing ?? event.severity} color={color} onChange={rate} />
      <InlineError message={error} />
    </>
  );
}
