import type { Appearance } from "../data/types";
import type { DatePicker } from "./datePicker";
import type { Files } from "./files";
import type { Locale } from "./locale";
import type { Printer } from "./printer";
import type { Reminders } from "./reminders";
import type { ScreenReader } from "./screenReader";
import type { SqlConnection } from "./sql";

/** One small text kept outside the journal. */
export interface FlagStorage {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
}

/** Everything that the app asks of the phone. An entry point hands it in. */
export interface Device {
  appVersion: string;
  openDatabase(): Promise<SqlConnection>;
  flagStorage: FlagStorage;
  files: Files;
  printer: Printer;
  reminders: Reminders;
  datePicker: DatePicker;
  screenReader: ScreenReader;
  locale(): Locale;
  newId(): string;
  /** A light tap. */
  haptic(): void;
  /** Matches the system's own parts (keyboard, pickers, the window behind the app) to the theme. */
  matchAppearance(appearance: Appearance, background: string): void;
  hideSplash(): void;
  /** Starts the app's JavaScript afresh. */
  restart(): void;
}
