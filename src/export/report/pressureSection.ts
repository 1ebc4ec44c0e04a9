import { BLOOD_PRESSURE } from "../../data/entry";
import { type Chart, pressureChart } from "../../data/summary/charts";
import { formatPressure, NO_FIGURE } from "../../data/summary/figureText";
import { EVENING, MORNING, type PressureMeans } from "../../data/summary/pressure";
import type { Summary } from "../../data/summary/summary";
import { formatHour } from "../../data/timeText";
import { formatCount } from "../../utils/counts";
import { type Content, markup } from "./markup";
import { section, table, tableRow } from "./table";

const PLOT = { width: 650, height: 110 };
const INKS = { topic: BLOOD_PRESSURE.color, plain: "#57534D" };

function drawChart({ gridlines, strokes, ends, caption, spoken }: Chart) {
  const { width, height } = PLOT;
  const grid = gridlines.map(
    ({ y, label }) =>
      markup`<path d="M0 ${y}H${width}" stroke="#DEDAD7"/><text x="${width + 6}" y="${y + 3}">${label}</text>`,
  );
  const lines = strokes.map(
    (stroke) =>
      markup`<path d="${stroke.path}" fill="none" stroke="${INKS[stroke.ink]}" stroke-width="${stroke.width}" stroke-linecap="${stroke.cap}" stroke-linejoin="round"/>`,
  );
  const footing = (x: number, anchor: string, text: string) =>
    markup`<text x="${x}" y="${height + 20}" text-anchor="${anchor}">${text}</text>`;
  return markup`<svg role="img" aria-label="${spoken}" viewBox="0 -8 ${width + 30} ${height + 32}">${[
    grid,
    lines,
    footing(0, "start", ends[0]),
    footing(width / 2, "middle", `systolic above, diastolic below; ${caption}`),
    footing(width, "end", ends[1]),
  ]}</svg>`;
}

function meansRow(name: string, means: PressureMeans | null) {
  if (!means) return null;
  const { count, pulse, pulseCount } = means;
  const pulseBasis = pulseCount === count ? "" : ` (${formatCount(pulseCount)} taken)`;
  return tableRow([
    name,
    formatCount(count),
    formatPressure(means),
    pulse === null ? NO_FIGURE : Math.round(pulse) + pulseBasis,
    means.systolicRange.join("–"),
    means.diastolicRange.join("–"),
  ]);
}

function describeHours({ from, to }: typeof MORNING, clock24h: boolean) {
  return `${formatHour(from, 0, clock24h)} to ${formatHour(to - 1, 59, clock24h)}`;
}

export function pressureSection(summary: Summary, clock24h: boolean): Content {
  const { pressure } = summary;
  if (!pressure) return null;
  const means = table(
    "figures",
    ["Readings", "Count", "Average, mmHg", "Pulse, bpm", "Systolic range", "Diastolic range"],
    [
      meansRow("All", pressure.all),
      meansRow(`Morning, ${describeHours(MORNING, clock24h)}`, pressure.morning),
      meansRow(`Evening, ${describeHours(EVENING, clock24h)}`, pressure.evening),
      meansRow("Without the first day", pressure.withoutFirstDay),
    ],
  );
  const chart = drawChart(pressureChart(pressure, summary, PLOT));
  return markup`<div class="whole">${section("Blood pressure", [means, chart])}</div>`;
}
