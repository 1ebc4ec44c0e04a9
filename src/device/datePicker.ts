import type { ComponentType } from "react";

import type { Instant } from "../data/types";

export interface DateRequest {
  /** The field's name, for screen readers. */
  label: string;
  value: Instant;
  mode: "date" | "datetime";
  clock24h: boolean;
}

export interface InlinePickerProps extends DateRequest {
  onPick: (value: Instant) => void;
}

/** iOS unfolds its picker under the field. Android asks in dialogs, and gives null on cancel. */
export type DatePicker =
  | { style: "inline"; Picker: ComponentType<InlinePickerProps> }
  | { style: "dialog"; ask(request: DateRequest): Promise<Instant | null> };
