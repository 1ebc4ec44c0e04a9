import { router } from "expo-router";

import { Button } from "../components/base/Button";
import { Group } from "../components/base/Group";
import { SectionHeading } from "../components/base/Label";
import { LinkRow, ListRow } from "../components/base/ListRow";
import { InlineError } from "../components/feedback/InlineError";
import { Notice } from "../components/feedback/Notice";
import { ToggleRow } from "../components/forms/Toggle";
import { Screen } from "../components/frames/Screen";
import { ScreenTitle } from "../components/frames/ScreenTitle";
import { dayOf } from "../data/days";
import { formatHour, formatNearDate } from "../data/timeText";
import { APPEARANCES, REMINDER_FREQUENCIES, type Settings } from "../data/types";
import { REMINDER_HOUR } from "../device/reminders";
import { useAttempt } from "../hooks/useAttempt";
import { useDevice } from "../hooks/useDevice";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { useToday } from "../hooks/useTime";
import { flagsSet } from "../store/slices/flags";
import { selectKinds, selectSettings } from "../store/slices/journal";
import { chooseReminder, editSettings } from "../store/writes/settings";
import { OptionRow } from "./OptionRow";

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const today = useToday();
  const { clock24h, appearance, backupReminder, lastBackupAt } = useAppSelector(selectSettings);
  const kindCount = useAppSelector(selectKinds).length;
  const reminderBlocked = useAppSelector((state) => state.flags.reminderBlocked);
  const reminder = useAttempt();
  const display = useAttempt();
  const change = (changed: Partial<Settings>) =>
    display.attempt(() => dispatch(editSettings(changed)));
  const hour = formatHour(REMINDER_HOUR, 0, clock24h);

  return (
    <Screen>
      <ScreenTitle>Settings</ScreenTitle>
      <SectionHeading text="Journal" />
      <Group>
        <LinkRow
          label="Event kinds"
          value={String(kindCount)}
          onPress={() => router.navigate("/kinds")}
        />
        <LinkRow
          label="Backup & restore"
          value={lastBackupAt === null ? "Never" : formatNearDate(dayOf(lastBackupAt), today)}
          onPress={() => router.navigate("/backup")}
        />
        <OptionRow
          label="Backup reminder"
          options={REMINDER_FREQUENCIES}
          details={{ weekly: `Sundays at ${hour}`, monthly: `On the 1st at ${hour}` }}
          value={backupReminder}
          onChange={(frequency) => reminder.attempt(() => dispatch(chooseReminder(frequency)))}
        />
      </Group>
      <InlineError message={reminder.error} />
      {reminderBlocked && (
        <Notice
          title="The reminder is off"
          text="Notifications are turned off for Ebbnote. Allow them in your phone’s settings, then turn the reminder on again."
        >
          <Button
            label="Open Settings"
            onPress={() =>
              reminder.attempt(
                device.reminders.openSystemSettings,
                "The phone’s settings couldn’t be opened.",
              )
            }
          />
          <Button label="Dismiss" onPress={() => dispatch(flagsSet({ reminderBlocked: false }))} />
        </Notice>
      )}
      <SectionHeading text="Display" />
      <Group>
        <ToggleRow
          label="24-hour clock"
          on={clock24h}
          onChange={(on) => change({ clock24h: on })}
        />
        <OptionRow
          label="Appearance"
          options={APPEARANCES}
          details={{ system: "Follows the phone" }}
          value={appearance}
          onChange={(chosen) => change({ appearance: chosen })}
        />
        <ListRow label="Units" value="mmHg · bpm" />
      </Group>
      <InlineError message={display.error} />
      <SectionHeading text="About" />
      <Group>
        <LinkRow label="Privacy statement" onPress={() => router.navigate("/privacy")} />
        <LinkRow
          label="About Ebbnote"
          value={device.appVersion}
          onPress={() => router.navigate("/about")}
        />
      </Group>
      <Group>
        <ListRow label="Erase all data" tone="danger" onPress={() => router.navigate("/erase")} />
      </Group>
    </Screen>
  );
}
