import type { Entry, EventEntry, EventTimes, Instant, Topic } from "./types";

/** Readings have no kind. This stands beside the kinds wherever entries are named or filtered. */
export const BLOOD_PRESSURE: Topic = {
  id: "blood-pressure",
  name: "Blood pressure",
  color: "#D9544D",
};

/** The instant that an entry is listed under. */
export function timeOf(entry: Entry): Instant {
  return entry.type === "event" ? entry.startAt : entry.measuredAt;
}

/** A reading is a point in time. */
export function timesOf(entry: Entry): EventTimes {
  return entry.type === "event" ? entry : { startAt: entry.measuredAt, endAt: entry.measuredAt };
}

export function topicIdOf(entry: Entry): string {
  return entry.type === "event" ? entry.kindId : BLOOD_PRESSURE.id;
}

export function isRunning(entry: Entry): entry is EventEntry & { endAt: null } {
  return entry.type === "event" && entry.endAt === null;
}
