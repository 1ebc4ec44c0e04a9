import { useState } from "react";

export interface SheetControl {
  isOpen: boolean;
  /** Counts the openings, so that each can start with fresh content. */
  openings: number;
  close(): void;
}

/** A sheet's state. Its subject stays while it closes, so that it doesn't empty on the way out. */
export function useSheet<Subject = void>() {
  const [state, setState] = useState<{ isOpen: boolean; openings: number; subject?: Subject }>({
    isOpen: false,
    openings: 0,
  });
  const open = (subject: Subject) =>
    setState(({ openings }) => ({ isOpen: true, openings: openings + 1, subject }));
  const close = () => setState((current) => ({ ...current, isOpen: false }));
  return { ...state, open, close };
}
