import { getCalendars, getLocales, Weekday } from "expo-localization";

import type { Locale } from "../locale";

export function locale(): Locale {
  const [calendar] = getCalendars();
  return {
    timeZone: calendar.timeZone,
    region: getLocales()[0].regionCode,
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
