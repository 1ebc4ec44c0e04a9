import { router } from "expo-router";
import { useState } from "react";

import { AppText } from "../components/base/AppText";
import { Button } from "../components/base/Button";
import { Notice } from "../components/feedback/Notice";
import { FieldCard } from "../components/forms/FieldCard";
import { Input } from "../components/forms/Input";
import { BackButton } from "../components/frames/BackButton";
import { Screen } from "../components/frames/Screen";
import { ScreenTitle } from "../components/frames/ScreenTitle";
import { useAttempt } from "../hooks/useAttempt";
import { useDevice } from "../hooks/useDevice";
import { useAppDispatch } from "../hooks/useStore";
import { useEntryCountQuery } from "../store/reads";
import { eraseEverything } from "../store/writes/journal";
import { countOfEntries } from "../utils/counts";

const WORD = "ERASE";
const PROMPT = `Type ${WORD} to confirm`;

export function EraseScreen() {
  const dispatch = useAppDispatch();
  const { screenReader } = useDevice();
  const { data: count } = useEntryCountQuery();
  const { attempt, error } = useAttempt();
  const [typed, setTyped] = useState("");
  const confirmed = typed.trim().toUpperCase() === WORD;

  async function erase() {
    if (
      !(await attempt(
        () => dispatch(eraseEverything()),
        "The journal couldn’t be erased, and is as it was. Try again.",
      ))
    )
      return;
    screenReader.announce("All data erased");
    router.dismissTo("/");
  }

  return (
    <Screen
      error={error}
      actions={
        <>
          <BackButton />
          <Button
            large
            grow
            look="danger"
            label="Erase everything"
            disabled={!confirmed}
            onPress={erase}
          />
        </>
      }
    >
      <ScreenTitle eyebrow="Settings">Erase all data</ScreenTitle>
      <Notice
        title="This can’t be undone"
        text={`It removes ${count ? `your ${countOfEntries(count)}` : "every entry"}, your own kinds and your settings from this phone. Files that you saved elsewhere stay where they are.`}
      >
        <Button label="Back up first" onPress={() => router.navigate("/backup")} />
      </Notice>
      <FieldCard>
        <AppText aria-hidden as="small" tone="muted">
          {PROMPT}
        </AppText>
        <Input
          as="figure"
          label={PROMPT}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      </FieldCard>
    </Screen>
  );
}
