import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/base/AppText";
import { Group } from "../components/base/Group";
import { SectionHeading } from "../components/base/Label";
import { InlineError } from "../components/feedback/InlineError";
import { Input } from "../components/forms/Input";
import { ToggleRow } from "../components/forms/Toggle";
import { DeadEnd } from "../components/frames/DeadEnd";
import { FormScreen } from "../components/frames/FormScreen";
import { ScreenTitle } from "../components/frames/ScreenTitle";
import { KIND_COLORS } from "../constants/kindColors";
import { tidyName } from "../data/kindNames";
import type { EventKind } from "../data/types";
import { useFormExit } from "../hooks/useFormExit";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { selectKind, selectKinds } from "../store/slices/journal";
import { selectKindIsRunning } from "../store/slices/timers";
import { addKind, editKind, type KindFields, removeKind } from "../store/writes/kinds";
import { changedFields, hasFields } from "../utils/changedFields";
import { ColorChoice } from "./ColorChoice";
import { nameProblem } from "./nameProblem";
import { Retirement } from "./Retirement";

function blankKind(kinds: EventKind[]): KindFields {
  const unused = Object.values(KIND_COLORS).find(
    (color) => !kinds.some((kind) => kind.color === color),
  );
  return {
    name: "",
    color: unused ?? KIND_COLORS.Slate,
    isTimed: true,
    isQuick: true,
    asksSeverity: false,
  };
}

export function KindScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // As it was on opening, so a kind deleted here stays in view while the screen slides away.
  const [stored] = useState(useAppSelector((state) => selectKind(state, id)));
  if (stored || id === "new") return <KindForm stored={stored} />;
  return (
    <DeadEnd
      title="This kind isn’t here"
      text="It may have been deleted, or replaced by a restore."
    />
  );
}

function KindForm({ stored }: { stored: EventKind | undefined }) {
  const dispatch = useAppDispatch();
  const [kinds] = useState(useAppSelector(selectKinds));
  const running = useAppSelector((state) => selectKindIsRunning(state, stored?.id));
  const initial: KindFields = stored ?? blankKind(kinds);
  const [values, setValues] = useState(initial);
  const change = (more: Partial<KindFields>) => setValues((current) => ({ ...current, ...more }));

  function write(more?: Pick<EventKind, "archived">) {
    const fields = { ...values, name: tidyName(values.name) };
    return dispatch(
      stored
        ? editKind(stored.id, { ...changedFields(initial, fields), ...more })
        : addKind(fields),
    );
  }

  const exit = useFormExit({
    isChanged: hasFields(changedFields(initial, values)),
    check: () => ({ name: nameProblem(values.name, kinds, stored) }),
    save: () => write(),
  });

  return (
    <FormScreen exit={exit} isNew={!stored}>
      <ScreenTitle eyebrow={stored ? "Edit kind" : "New kind"} color={values.color}>
        <Input
          multiline
          as="title"
          label="Name"
          placeholder="Name"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          autoFocus={!stored}
          invalid={exit.problems.name !== undefined}
          value={values.name}
          style={styles.name}
          onChangeText={(name) => change({ name })}
        />
      </ScreenTitle>
      <InlineError message={exit.problems.name} />
      <SectionHeading text="Colour" />
      <ColorChoice value={values.color} onChange={(color) => change({ color })} />
      <Group>
        <ToggleRow
          label="Timed"
          detail="Has a start and an end"
          on={values.isTimed}
          disabled={running}
          onChange={(isTimed) => change({ isTimed })}
        />
        <ToggleRow
          label="Quick"
          detail="One-tap button on the Journal"
          on={values.isQuick}
          onChange={(isQuick) => change({ isQuick })}
        />
        <ToggleRow
          label="Ask for severity"
          detail="Open the slider by default"
          on={values.asksSeverity}
          onChange={(asksSeverity) => change({ asksSeverity })}
        />
      </Group>
      {running && (
        <AppText as="small" tone="muted" centered>
          Timed can’t be changed while this kind is running.
        </AppText>
      )}
      {stored && (
        <Retirement
          kind={stored}
          onArchive={(archived) =>
            exit.saveWith(archived ? "Archived" : "Unarchived", () => write({ archived }))
          }
          onDelete={() => exit.finish("Kind deleted", () => dispatch(removeKind(stored.id)))}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  name: { borderBottomWidth: 1, borderColor: theme.colors.track },
}));
