import { durationInWords } from "../../data/duration";
import { newEventNews } from "../../data/entryText";
import { stopTime } from "../../data/timing";
import type { EventEntry, EventKind } from "../../data/types";
import { acknowledge } from "../../device/acknowledge";
import { selectKind } from "../slices/journal";
import { selectKindIsRunning, stopFailed } from "../slices/timers";
import { undoOffered } from "../slices/undo";
import type { Thunk } from "../store";
import { addEvent, editEvent } from "./entries";

/** A second tap this soon on the same quick button is a tremor. */
const REPEAT_MS = 1000;

/** Starts take turns, so each sees those that were still being written when it was tapped. */
const unlessRunning =
  (kindId: string, start: () => Promise<void>): Thunk =>
  (_, getState, { starts }) =>
    starts.runExclusive(async () => {
      if (!selectKindIsRunning(getState(), kindId)) await start();
    });

/** One tap: starts a timed kind or logs an untimed one, and offers Undo. */
export const quickEntry =
  ({ id: kindId, name, isTimed }: EventKind): Thunk =>
  (dispatch, getState, { device }) => {
    const now = Date.now();
    return dispatch(
      unlessRunning(kindId, async () => {
        const last = getState().undo;
        if (last?.kindId === kindId && Math.abs(now - last.startAt) < REPEAT_MS) return;
        const times = { startAt: now, endAt: isTimed ? null : now };
        const event = await dispatch(addEvent({ ...times, kindId, severity: null, notes: "" }));
        dispatch(undoOffered(event));
        acknowledge(device, newEventNews(event, name));
      }),
    );
  };

export const stopEvent =
  (id: string): Thunk =>
  async (dispatch, getState, { device }) => {
    const { running, failedStops } = getState().timers;
    const event = running.find((candidate) => candidate.id === id);
    if (!event) return;

    const tappedAt = failedStops[id] ?? Date.now();
    const endAt = stopTime(event.startAt, tappedAt);
    try {
      await dispatch(editEvent(id, { endAt }));
    } catch (error) {
      dispatch(stopFailed({ id, tappedAt }));
      throw error;
    }
    const name = selectKind(getState(), event.kindId)?.name;
    acknowledge(device, `${name} stopped after ${durationInWords(endAt - event.startAt)}`);
  };

export const resumeEvent =
  ({ id, kindId }: EventEntry): Thunk =>
  (dispatch, getState, { device }) =>
    dispatch(
      unlessRunning(kindId, async () => {
        await dispatch(editEvent(id, { endAt: null }));
        acknowledge(device, `${selectKind(getState(), kindId)?.name} resumed`);
      }),
    );
