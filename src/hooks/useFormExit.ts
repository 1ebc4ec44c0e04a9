import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";

import { acknowledge } from "../device/acknowledge";
import { hasFields } from "../utils/changedFields";
import { useAttempt } from "./useAttempt";
import { useDevice } from "./useDevice";
import { useSheet } from "./useSheet";
import { useNow } from "./useTime";

interface Draft<Problems extends object = object> {
  isChanged: boolean;
  /** What blocks Save at this moment, by field. */
  check(now: number): Problems;
  save(now: number): Promise<unknown>;
  /** What a screen reader says afterwards, if "Saved" is not enough. */
  news?: string;
}

const FIELD_NAMES: Record<string, string> = {
  startAt: "start",
  endAt: "end",
  measuredAt: "time",
  kindId: "kind",
};

/** Names the first field with a problem, which may have been scrolled out of sight. */
function pointTo(problems: object): string | undefined {
  const field = Object.entries(problems).find(([, problem]) => problem)?.[0];
  return field && `Not saved. Check the ${FIELD_NAMES[field] ?? field}.`;
}

export type FormExit = ReturnType<typeof useFormExit>;

/** The ways out of a form: Save checks, writes and leaves; any other asks before losing changes. */
export function useFormExit<Problems extends object>(draft: Draft<Problems>) {
  const navigation = useNavigation();
  const device = useDevice();
  const { attempt, error } = useAttempt();
  const discarding = useSheet<() => void>();
  const finished = useRef(false);
  const [wasBlocked, setWasBlocked] = useState(false);
  // Problems show from the first blocked Save, and each goes as soon as it is mended.
  const checkedAt = useNow(wasBlocked);
  const problems: Partial<Problems> = checkedAt === null ? {} : draft.check(checkedAt);

  function abandon(leave: () => void) {
    if (draft.isChanged && !finished.current) discarding.open(leave);
    else leave();
  }
  usePreventRemove(draft.isChanged, ({ data }) => abandon(() => navigation.dispatch(data.action)));

  /** Leaves once `write` has succeeded, and says `news`. */
  async function finish(news: string, write: () => Promise<unknown>) {
    if (finished.current || !(await attempt(write))) return;
    finished.current = true;
    acknowledge(device, news);
    if (navigation.isFocused()) navigation.goBack();
  }

  function saveWith(news: string, write: Draft["save"]) {
    const now = Date.now();
    if (hasFields(draft.check(now))) setWasBlocked(true);
    else void finish(news, () => write(now));
  }

  return {
    save: () => saveWith(draft.news ?? "Saved", draft.save),
    saveWith,
    finish,
    problems,
    abandon,
    error: pointTo(problems) ?? error,
    discarding,
  };
}
