import dayjs from "dayjs";

import { KIND_COLORS } from "../src/constants/kindColors";
import { MINUTE, SECOND } from "../src/constants/time";
import { dayOf, shiftDay } from "../src/data/days";
import type { Instant } from "../src/data/types";
import { buildJournal } from "./journalBuilder";

type SampleEvent = [
  daysAgo: number,
  time: string,
  length: number,
  severity: number | null,
  notes?: string,
];

const EVENTS: Record<string, SampleEvent[]> = {
  Migraine: [
    [3, "23:10", 290 * MINUTE, 8, "Aura first, then left temple.\nSlept badly the night before."],
    [11, "14:00", 960 * MINUTE, 9, "Could not work. Dark room all day."],
    [17, "09:30", 210 * MINUTE, 5],
    [24, "20:00", 720 * MINUTE, 7, "Behind the right eye, with nausea.\nGone on waking."],
    [28, "13:20", 300 * MINUTE, 6, "Skipped lunch. Bright screens all morning."],
    [39, "05:45", 415 * MINUTE, 7, "Woke with it."],
    [52, "16:10", 185 * MINUTE, 4, "Caught it early."],
    [66, "11:00", 530 * MINUTE, 8, "After the long drive."],
    [81, "19:25", 340 * MINUTE, 6],
  ],
  Vertigo: [
    [1, "07:41", 35 * SECOND, 4, "Rolling over in bed"],
    [18, "22:40", 28 * SECOND, 4, "Looking up at a shelf"],
    [19, "07:15", 50 * SECOND, 5],
    [19, "12:32", 20 * SECOND, null],
    [20, "07:02", 30 * SECOND, 3, "Getting out of bed"],
    [58, "06:55", 45 * SECOND, 5],
  ],
  "Asthma attack": [
    [8, "17:50", 25 * MINUTE, 4, "Cold air on the walk home. Two puffs."],
    [45, "08:20", 40 * MINUTE, 6, "Ran for the bus."],
  ],
  "Panic attack": [[34, "18:15", 18 * MINUTE, 7, "Crowded train. Slow breathing helped."]],
};

// A week of mornings and evenings, oldest first.
const SYSTOLIC = [138, 134, 136, 131, 133, 129, 135, 130, 132, 128, 131, 128, 130, 128];
const DIASTOLIC = [88, 85, 87, 83, 85, 82, 86, 83, 84, 81, 84, 82, 83, 82];

/** Three months in the life of someone invented, ending yesterday. */
export function sampleJournal(now: Instant) {
  const journal = buildJournal(now).kind("Took medicine", {
    isTimed: false,
    color: KIND_COLORS.Green,
  });
  const at = (daysAgo: number, time: string) =>
    dayjs(`${shiftDay(dayOf(now), -daysAgo)} ${time}`).valueOf();

  for (const [kind, events] of Object.entries(EVENTS)) {
    for (const [daysAgo, time, length, severity, notes = ""] of events) {
      const start = at(daysAgo, time);
      journal.event(kind, start, length, { severity, notes });
      if (kind === "Migraine")
        journal.event("Took medicine", start + 20 * MINUTE, 0, { notes: "One tablet, with water" });
    }
  }
  SYSTOLIC.forEach((systolic, index) => {
    const measuredAt = at(7 - Math.floor(index / 2), index % 2 ? "19:05" : "07:10");
    journal.reading(measuredAt, systolic, DIASTOLIC[index]!, { pulse: 67 + ((index * 3) % 7) });
  });
  return journal;
}
