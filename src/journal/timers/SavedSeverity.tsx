import { useState } from "react";

import { InlineError } from "../../components/feedback/InlineError";
import { SeveritySlider } from "../../components/forms/SeveritySlider";
import type { EventEntry } from "../../data/types";
import { useKindOf } from "../../hooks/useKindOf";
import { useAppDispatch } from "../../hooks/useStore";
import { editEvent } from "../../store/writes/entries";
import { WRITE_FAILED } from "../../utils/refusal";

/** A slider with no Save: each choice is written at once. */
export function SavedSeverity({ event }: { event: EventEntry }) {
  const dispatch = useAppDispatch();
  const { color } = useKindOf(event);
  const [failed, setFailed] = useState(false);
  // Keeps the thumb from jumping back while the write is under way.
  const [writing, setWriting] = useState<number | null>(null);

  // Unlike a repeated tap on a button, a second choice counts. The writes keep their order.
  function rate(severity: number) {
    setFailed(false);
    setWriting(severity);
    void dispatch(editEvent(event.id, { severity }))
      .catch(() => setFailed(true))
      .finally(() => setWriting((latest) => (latest === severity ? null : latest)));
  }

  return (
    <>
      <SeveritySlider value={writing ?? event.severity} color={color} onChange={rate} />
      <InlineError message={failed ? WRITE_FAILED : undefined} />
    </>
  );
}
