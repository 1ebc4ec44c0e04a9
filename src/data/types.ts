/** Whole milliseconds since 1970, in UTC. */
export type Instant = number;

/** A calendar date in the device's zone, as `YYYY-MM-DD`. Derived from instants, never stored. */
export type Day = string;

/** From `from`, up to but not including `to`. */
export interface Span {
  from: Instant;
  to: Instant;
}

export const ARMS = ["left", "right", "unknown"] as const;
export const POSITIONS = ["sitting", "standing", "lying"] as const;
export const REMINDER_FREQUENCIES = ["off", "weekly", "monthly"] as const;
export const APPEARANCES = ["system", "light", "dark"] as const;

export type Arm = (typeof ARMS)[number];
export type Position = (typeof POSITIONS)[number];
export type ReminderFrequency = (typeof REMINDER_FREQUENCIES)[number];
export type Appearance = (typeof APPEARANCES)[number];

/** What entries are listed and filtered under: a kind, or blood pressure. */
export interface Topic {
  id: string;
  name: string;
  color: string;
}

export interface EventKind extends Topic {
  builtIn: boolean;
  isQuick: boolean;
  isTimed: boolean;
  asksSeverity: boolean;
  sortOrder: number;
  archived: boolean;
  createdAt: Instant;
}

interface Stamped {
  id: string;
  /** The device's offset at the entry's own time, when that time was entered. */
  utcOffsetMin: number | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface EventTimes {
  startAt: Instant;
  /** Null while the event runs; equal to the start for a point in time. */
  endAt: Instant | null;
}

export interface EventFields extends EventTimes {
  kindId: string;
  severity: number | null;
  notes: string;
}

export interface ReadingFields {
  measuredAt: Instant;
  systolic: number;
  diastolic: number;
  pulse: number | null;
  arm: Arm;
  position: Position;
  notes: string;
}

export interface EventEntry extends Stamped, EventFields {
  type: "event";
}

export interface Reading extends Stamped, ReadingFields {
  type: "reading";
}

export type Entry = EventEntry | Reading;

/** Which entries a read covers. A field that is left out excludes nothing. */
export interface EntryFilter extends Partial<Span> {
  topicIds?: string[];
  /** Inclusive. Hides unrated events and all readings. */
  minSeverity?: number;
  hideRunning?: boolean;
}

export interface Settings {
  clock24h: boolean;
  appearance: Appearance;
  backupReminder: ReminderFrequency;
  lastBackupAt: Instant | null;
  lastExportRange: string | null;
}
