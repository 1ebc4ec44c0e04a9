import { durationInWords } from "../../data/duration";
import { quickEntryNews } from "../../data/entryText";
import { stopTime } from "../../data/timing";
import type { EventEntry, EventKind } from "../../data/types";
import { selectKind } from "../slices/journal";
import { selectKindIsRunning, stopFailed } from "../slices/timers";
import { undoOffered } from "../slices/undo";
import type { Thunk } from "../store";
import { addEvent, editEvent } from "./entries";

/** A second tap this soon on the same quick button is a tremor. */
const REPEAT_MS = 1000;

/** One tap: starts a timed kind or logs an untimed one, and offers Undo. */
export const quickEntry =
  (kind: EventKind): Thunk =>
  async (dispatch, getState, { device }) => {
    const now = Date.now();
    const last = getState().undo;
    const isRepeat = last?.kindId === kind.id && Math.abs(now - last.startAt) < REPEAT_MS;
    if (isRepeat || selectKindIsRunning(getState(), kind.id)) return;

    const event = await dispatch(
      addEvent({
        kindId: kind.id,
        startAt: now,
        endAt: kind.isTimed ? null : now,
        severity: null,
        notes: "",
      }),
    );
    dispatch(undoOffered(event));
    device.haptic();
    device.screenReader.announce(quickEntryNews(event, kind.name));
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
    device.haptic();
    device.screenReader.announce(`${name} stopped after ${durationInWords(endAt - event.startAt)}`);
  };

export const resumeEvent =
  ({ id, kindId }: EventEntry): Thunk =>
  async (dispatch, getState, { device }) => {
    if (selectKindIsRunning(getState(), kindId)) return;
    await dispatch(editEvent(id, { endAt: null }));
    device.haptic();
    device.screenReader.announce(`${selectKind(getState(), kindId)?.name} resumed`);
  };
