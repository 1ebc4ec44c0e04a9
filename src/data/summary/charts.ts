// Chart geometry as SVG paths, drawn by both History and the report.
import { max, min, nice, ticks, range as sequence } from "d3-array";
import { scaleBand, scaleLinear } from "d3-scale";
import { line } from "d3-shape";
import dayjs from "dayjs";

import { HOUR } from "../../constants/time";
import { countOf, countOfEntries } from "../../utils/counts";
import { dayOf } from "../days";
import { durationInWords } from "../duration";
import type { DayRange } from "../range";
import type { KindSummary } from "./kindTally";
import type { PressureSummary } from "./pressure";
import type { Summary } from "./summary";

export interface Plot {
  width: number;
  height: number;
}

/** A path to stroke, in the topic's colour or in plain ink. */
interface Stroke {
  path: string;
  width: number;
  cap: "butt" | "round";
  ink: "topic" | "plain";
}

export interface Chart {
  gridlines: { y: number; label: string }[];
  strokes: Stroke[];
  /** The dates at the left and right ends. */
  ends: [string, string];
  caption: string;
  spoken: string;
}

const WIDEST_BAR = 18;

function endLabels({ first, last }: DayRange): Chart["ends"] {
  const pattern = dayjs(last).diff(first, "month") < 9 ? "D MMM" : "MMM YYYY";
  return [dayjs(first).format(pattern), dayjs(last).format(pattern)];
}

function valueAxis(marks: number[], { height }: Plot, unit = "") {
  const y = scaleLinear([marks[0]!, marks.at(-1)!], [height, 0]);
  return { y, gridlines: marks.map((tick) => ({ y: y(tick), label: `${tick}${unit}` })) };
}

/** Hours in each period or, for a kind whose entries are brief, how many there were. */
export function kindChart(kind: KindSummary, { range, periodUnit }: Summary, plot: Plot): Chart {
  const mostMs = max(kind.msByPeriod)!;
  const inHours = mostMs >= HOUR;
  const values = inHours ? kind.msByPeriod.map((ms) => ms / HOUR) : kind.entriesByPeriod;
  const peak = max(values)!;
  // Halves rather than round tens, which would give a day 40 hours.
  const half = Math.ceil(peak / 2);
  const { y, gridlines } = valueAxis([0, half, 2 * half], plot, inHours ? "h" : "");
  const x = scaleBand(sequence(values.length), [0, plot.width]).padding(0.25);

  const bars = values.map((value, index) => {
    if (value === 0) return "";
    const middle = x(index)! + x.bandwidth() / 2;
    // A few minutes beside many hours must still show.
    return line()([
      [middle, plot.height],
      [middle, Math.min(y(value), plot.height - 2)],
    ]);
  });
  const caption = `${inHours ? "hours" : "entries"} a ${periodUnit}`;
  const filled = `${bars.filter(Boolean).length} of ${countOf(values.length, periodUnit)}`;
  const highest = inHours ? durationInWords(mostMs) : countOfEntries(peak);

  return {
    gridlines,
    strokes: [
      {
        path: bars.join(""),
        width: Math.min(WIDEST_BAR, x.bandwidth()),
        cap: "butt",
        ink: "topic",
      },
    ],
    ends: endLabels(range),
    caption,
    spoken: `Bar chart of ${caption}. Bars on ${filled}; the highest is ${highest}.`,
  };
}

export function pressureChart(
  pressure: PressureSummary,
  { periodUnit }: Summary,
  plot: Plot,
): Chart {
  const { points, all, firstAt, lastAt } = pressure;
  const lowest = min(points, (point) => point.diastolic)!;
  const highest = max(points, (point) => point.systolic)!;
  const { y, gridlines } = valueAxis(
    ticks(...nice(lowest, Math.max(highest, lowest + 10), 3), 3),
    plot,
  );
  const x = scaleLinear([firstAt, lastAt], [4, plot.width - 4]);

  function series(field: "systolic" | "diastolic", ink: Stroke["ink"]): Stroke[] {
    const places = points.map((point): [number, number] => [x(point.measuredAt), y(point[field])]);
    // A stroke with round ends and next to no length is a dot.
    const dots = places.map(([left, top]) =>
      line()([
        [left, top],
        [left + 0.01, top],
      ]),
    );
    return [
      { path: line()(places)!, width: 1.5, cap: "round", ink },
      { path: dots.join(""), width: points.length > 40 ? 3 : 5, cap: "round", ink },
    ];
  }

  return {
    gridlines,
    strokes: [...series("systolic", "topic"), ...series("diastolic", "plain")],
    ends: endLabels({ first: dayOf(firstAt), last: dayOf(lastAt) }),
    caption: pressure.averaged ? `${periodUnit} means` : "mmHg",
    spoken:
      `Line chart of ${countOf(all.count, "reading")}. ` +
      `Systolic from ${all.systolicRange.join(" to ")}, diastolic from ${all.diastolicRange.join(" to ")}.`,
  };
}
