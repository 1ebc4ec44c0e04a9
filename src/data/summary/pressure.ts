import { bisectLeft, bisectRight, extent, mean } from "d3-array";

import { MINUTE } from "../../constants/time";
import { utcOffsetAt } from "../days";
import type { Instant, Reading } from "../types";
import type { Period } from "./periods";

/** Hours of the day: `from` is included and `to` is not. */
export const MORNING = { from: 4, to: 12 };
export const EVENING = { from: 17, to: 24 };

// Home monitoring over about a week is read without its first day, which tends to run high.
const MONITORING_DAYS = { min: 4, max: 14 };
const MOST_SINGLE_POINTS = 100;

export interface PressureMeans {
  count: number;
  systolic: number;
  diastolic: number;
  pulse: number | null;
  pulseCount: number;
  systolicRange: [number, number];
  diastolicRange: [number, number];
}

type PressurePoint = Pick<Reading, "measuredAt" | "systolic" | "diastolic">;

export interface PressureSummary {
  all: PressureMeans;
  morning: PressureMeans | null;
  evening: PressureMeans | null;
  withoutFirstDay: PressureMeans | null;
  firstAt: Instant;
  lastAt: Instant;
  /** Each reading or, when those would crowd a chart, each period's mean. */
  points: PressurePoint[];
  averaged: boolean;
}

function meanPoint(readings: Reading[]): PressurePoint {
  return {
    measuredAt: mean(readings, (reading) => reading.measuredAt)!,
    systolic: mean(readings, (reading) => reading.systolic)!,
    diastolic: mean(readings, (reading) => reading.diastolic)!,
  };
}

function meansOf(readings: Reading[]): PressureMeans | null {
  if (readings.length === 0) return null;
  const { systolic, diastolic } = meanPoint(readings);
  const pulses = readings.map(({ pulse }) => pulse).filter((pulse) => pulse !== null);
  return {
    count: readings.length,
    systolic,
    diastolic,
    pulse: mean(pulses) ?? null,
    pulseCount: pulses.length,
    systolicRange: extent(readings, (reading) => reading.systolic) as [number, number],
    diastolicRange: extent(readings, (reading) => reading.diastolic) as [number, number],
  };
}

/** A morning reading stays one after a flight. */
function hourWhereRecorded({ measuredAt, utcOffsetMin }: Reading): number {
  return new Date(measuredAt + (utcOffsetMin ?? utcOffsetAt(measuredAt)) * MINUTE).getUTCHours();
}

/** `readings` are oldest first, and lie within the days between `edges`. */
export function summarisePressure(
  readings: Reading[],
  edges: Instant[],
  periods: Period[],
): PressureSummary | null {
  const all = meansOf(readings);
  if (!all) return null;

  const times = readings.map(({ measuredAt }) => measuredAt);
  const hours = readings.map(hourWhereRecorded);
  const during = ({ from, to }: typeof MORNING) =>
    readings.filter((_, index) => hours[index]! >= from && hours[index]! < to);
  const within = ({ start, end }: Period) =>
    readings.slice(bisectLeft(times, edges[start]!), bisectLeft(times, edges[end]!));

  const [firstAt, lastAt] = [times[0]!, times.at(-1)!];
  const laterDays = { start: bisectRight(edges, firstAt), end: bisectRight(edges, lastAt) };
  const daysSpanned = laterDays.end - laterDays.start + 1;
  const isMonitoring = daysSpanned >= MONITORING_DAYS.min && daysSpanned <= MONITORING_DAYS.max;
  const averaged = readings.length > MOST_SINGLE_POINTS;
  const groups = averaged ? periods.map(within) : readings.map((reading) => [reading]);

  return {
    all,
    morning: meansOf(during(MORNING)),
    evening: meansOf(during(EVENING)),
    withoutFirstDay: isMonitoring ? meansOf(within(laterDays)) : null,
    firstAt,
    lastAt,
    points: groups.filter((group) => group.length > 0).map(meanPoint),
    averaged,
  };
}
