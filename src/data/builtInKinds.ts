import { KIND_COLORS } from "../constants/kindColors";
import type { EventKind, Instant, Topic } from "./types";

// The ids are the same on every phone, so a backup's built-in kinds match the new phone's.
const BUILT_IN: Topic[] = [
  { id: "7c1e0a52-3b6d-4f08-9a41-000000000001", name: "Migraine", color: KIND_COLORS.Violet },
  { id: "7c1e0a52-3b6d-4f08-9a41-000000000002", name: "Vertigo", color: KIND_COLORS.Teal },
  { id: "7c1e0a52-3b6d-4f08-9a41-000000000003", name: "Asthma attack", color: KIND_COLORS.Blue },
  { id: "7c1e0a52-3b6d-4f08-9a41-000000000004", name: "Panic attack", color: KIND_COLORS.Orange },
];

export function builtInKinds(createdAt: Instant): EventKind[] {
  return BUILT_IN.map((topic, sortOrder) => ({
    ...topic,
    builtIn: true,
    isQuick: true,
    isTimed: true,
    asksSeverity: false,
    sortOrder,
    archived: false,
    createdAt,
  }));
}
