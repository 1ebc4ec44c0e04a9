import { useState } from "react";

import { InlineError } from "../../components/feedback/InlineError";
import { SeveritySlider } from "../../components/forms/SeveritySlider";
import type { EventEntry } from "../../data/types";
import { useAttempt } from "../../hooks/useAttempt";
import { useKindOf } from "../../hooks/useKindOf";
import { useAppDispatch } from "../../hooks/useStore";
import { editEvent } from "../../store/writes/entries";

/** A slider with no Save: each choice is written at once. */
export function SavedSeverity({ event }: { event: EventEntry }) {
  const dispatch = useAppDispatch();
  const { color } = useKindOf(event);
  const { attempt, error } = useAttempt();
  // Keeps the thumb from jumping back while the write is under way.
  const [writing, setWriting] = useState<number | null>(null);

  function rate(severity: number) {
    void attempt(() => {
      setWriting(severity);
      return dispatch(editEvent(event.id, { severity })).finally(() => setWriting(null));
    });
  }

  return (
    <>
      <SeveritySlider value={writing ?? event.severity} color={color} onChange={rate} />
      <InlineError message={error} />
    </>
  );
}
