export interface Locale {
  /** The zone at launch, such as Europe/Berlin. Times are shown in it until the app restarts. */
  timeZone: string | null;
  zoneHasChanged: boolean;
  region: string | null;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}
