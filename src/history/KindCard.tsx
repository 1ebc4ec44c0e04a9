import { Card } from "../components/base/Card";
import { CardHeading } from "../components/base/Label";
import { kindChart } from "../data/summary/charts";
import {
  formatLength,
  formatMeanSeverity,
  ongoingNote,
  ratedNote,
} from "../data/summary/figureText";
import type { Summary } from "../data/summary/summary";
import type { EventKind } from "../data/types";
import { formatCount } from "../utils/counts";
import { ChartView } from "./ChartView";
import { Figures } from "./Figures";

export function KindCard({ kind, summary }: { kind: EventKind; summary: Summary }) {
  const own = summary.kinds[kind.id]!;
  return (
    <Card role="group" aria-label={kind.name}>
      <CardHeading
        text={kind.name}
        color={kind.color}
        aside={own.longestMs ? `longest ${formatLength(own.longestMs)}` : undefined}
      />
      <Figures
        figures={[
          { name: own.days === 1 ? "day" : "days", value: formatCount(own.days) },
          {
            name: own.entries === 1 ? "entry" : "entries",
            value: formatCount(own.entries),
            basis: ongoingNote(own),
          },
          { name: "total", value: formatLength(own.totalMs) },
          { name: "severity", value: formatMeanSeverity(own), basis: ratedNote(own) },
        ]}
      />
      <ChartView color={kind.color} draw={(plot) => kindChart(own, summary, plot)} />
    </Card>
  );
}
