export interface Locale {
  /** An IANA name, such as Europe/Berlin. */
  timeZone: string | null;
  region: string | null;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}
