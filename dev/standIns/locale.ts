import { locale as phoneLocale } from "../../src/device/expo/locale";
import type { Locale } from "../../src/device/locale";

const { hour12, locale: tag } = new Intl.DateTimeFormat(undefined, {
  hour: "numeric",
}).resolvedOptions();
const language: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(tag);
const firstWeekday = (language.getWeekInfo?.().firstDay ?? 1) % 7;

/** In a browser, expo-localization knows neither the clock nor the first weekday. */
export function locale(): Locale {
  return { ...phoneLocale(), uses24HourClock: !hour12, firstWeekday };
}
