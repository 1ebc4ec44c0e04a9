import { useEffect, useState } from "react";

import { Toast } from "../components/feedback/Toast";
import { SECOND } from "../constants/time";
import { newEventNews } from "../data/entryText";
import type { EventEntry } from "../data/types";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useAttempt } from "../hooks/useAttempt";
import { useDevice } from "../hooks/useDevice";
import { useKindOf } from "../hooks/useKindOf";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { undoLapsed } from "../store/slices/undo";
import { removeEntry } from "../store/writes/entries";

const UNDO_WINDOW = 5 * SECOND;

export function UndoToast() {
  const event = useAppSelector((state) => state.undo);
  return event && <UndoOffer key={event.id} event={event} />;
}

function UndoOffer({ event }: { event: EventEntry }) {
  const dispatch = useAppDispatch();
  const { screenReader } = useDevice();
  const kind = useKindOf(event);
  const { attempt, error } = useAttempt();
  const [screenReaderOn, setScreenReaderOn] = useState(false);
  // Five seconds are too few to find it by ear, or to read why Undo failed.
  const stays = screenReaderOn || error !== undefined;

  useAnnouncement(error);
  useEffect(() => void screenReader.isOn().then(setScreenReaderOn), [screenReader]);
  useEffect(() => {
    if (stays) return;
    const timeout = setTimeout(() => dispatch(undoLapsed()), UNDO_WINDOW);
    return () => clearTimeout(timeout);
  }, [dispatch, stays]);

  const undo = {
    label: "Undo",
    onPress: () =>
      attempt(() => dispatch(removeEntry(event)), "That couldn’t be undone. Try again."),
  };
  const dismiss = { label: "Dismiss", onPress: () => dispatch(undoLapsed()) };
  return (
    <Toast
      message={error ?? newEventNews(event, kind.name)}
      actions={stays ? [undo, dismiss] : [undo]}
    />
  );
}
