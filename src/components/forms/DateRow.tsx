import { type Ref, useImperativeHandle, useState } from "react";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { applyPick } from "../../data/timing";
import type { Instant } from "../../data/types";
import type { DateRequest } from "../../device/datePicker";
import { useAttempt } from "../../hooks/useAttempt";
import { useDevice } from "../../hooks/useDevice";
import { space } from "../../styles/tokens";
import { AppText } from "../base/AppText";
import { ListRow } from "../base/ListRow";
import { InlineError } from "../feedback/InlineError";

export interface DateRowHandle {
  togglePicker(): void;
}

export interface DateRowProps<Value extends Instant | null> extends Omit<DateRequest, "value"> {
  value: Value;
  text: string;
  detail?: string;
  error?: string;
  /** Has the last word on a newly picked time. */
  adjust?: (picked: Instant) => Instant;
  /** Gets the value that the picker opened on, exactly, when the user comes back to it. */
  onChange: (value: Value | Instant) => void;
  ref?: Ref<DateRowHandle>;
}

/** A row that shows a date or time and changes it with the phone's own picker. */
export function DateRow<Value extends Instant | null>({
  value,
  text,
  detail,
  error,
  adjust,
  onChange,
  ref,
  ...request
}: DateRowProps<Value>) {
  const { datePicker } = useDevice();
  const dialog = useAttempt();
  const [unfolded, setUnfolded] = useState<{ value: Value; at: Instant }>();

  function take(opened: { value: Value; at: Instant }, picked: Instant) {
    const instant = applyPick(opened.at, picked);
    const next = instant === opened.at ? opened.value : (adjust?.(instant) ?? instant);
    if (next !== value) onChange(next);
  }

  function togglePicker() {
    Keyboard.dismiss();
    const opened = { value, at: value ?? Date.now() };
    if (datePicker.style === "inline") return setUnfolded(unfolded ? undefined : opened);
    void dialog.attempt(async () => {
      const picked = await datePicker.ask({ ...request, value: opened.at });
      if (picked !== null) take(opened, picked);
    }, "The picker couldn’t be opened. Try again.");
  }
  useImperativeHandle(ref, () => ({ togglePicker }));

  return (
    <View>
      <ListRow
        label={request.label}
        detail={detail}
        aria-label={[request.label, text, detail].filter(Boolean).join(", ")}
        aria-expanded={datePicker.style === "inline" ? unfolded !== undefined : undefined}
        onPress={togglePicker}
        value={
          <AppText as="value" tone={error ? "danger" : "text"}>
            {text}
          </AppText>
        }
      />
      <InlineError message={error ?? dialog.error} style={styles.error} />
      {unfolded && datePicker.style === "inline" && (
        <datePicker.Picker
          {...request}
          value={value ?? unfolded.at}
          onPick={(picked) => take(unfolded, picked)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: -space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
