import { useState } from "react";

import { Notice } from "../../components/feedback/Notice";
import type { EventKind } from "../../data/types";
import { useAppSelector } from "../../hooks/useStore";
import { selectRunning } from "../../store/slices/timers";

/** Warns before a form would make a kind run twice at once. */
export function AlreadyRunning({ kind }: { kind: EventKind }) {
  // As things stood when the form opened, or its own Save would set the warning off.
  const [running] = useState(useAppSelector(selectRunning));
  if (!running.some(({ kindId }) => kindId === kind.id)) return null;
  return (
    <Notice
      text={`${kind.name} is already running. If you save, there will be two timers for it.`}
    />
  );
}
