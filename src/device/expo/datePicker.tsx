import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

import type { Instant } from "../../data/types";
import type { DatePicker, DateRequest, InlinePickerProps } from "../datePicker";

const CENTRED = { alignSelf: "center", maxWidth: "100%" } as const;

function InlineCalendar({ label, value, mode, clock24h, onPick }: InlinePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={`${label} picker`}
      // Wheels would fight a sheet for the same vertical drag.
      display="inline"
      mode={mode}
      value={new Date(value)}
      // iOS has no is24Hour. The locale decides.
      locale={clock24h ? "en_GB" : "en_US"}
      onValueChange={(_, date) => onPick(date.getTime())}
      style={CENTRED}
    />
  );
}

function openDialog(mode: "date" | "time", value: Instant, is24Hour: boolean) {
  return new Promise<Instant | null>((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      is24Hour,
      value: new Date(value),
      onValueChange: (_, date) => resolve(date.getTime()),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no dialog for both, so it asks for the date and then the time. */
async function ask({ mode, value, clock24h }: DateRequest) {
  const date = await openDialog("date", value, clock24h);
  return date === null || mode === "date" ? date : openDialog("time", date, clock24h);
}

export const datePicker: DatePicker =
  Platform.OS === "ios" ? { style: "inline", Picker: InlineCalendar } : { style: "dialog", ask };
