import { getCalendars, getLocales, Weekday } from "expo-localization";

import type { Locale } from "../locale";

const launchZone = getCalendars()[0].timeZone;

export function locale(): Locale {
  const [calendar] = getCalendars();
  return {
    timeZone: launchZone,
    zoneHasChanged: calendar.timeZone !== launchZone,
    region: getLocales()[0].regionCode,
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
