import { AppText } from "../components/base/AppText";
import { Card } from "../components/base/Card";
import { ProgressBar } from "../components/feedback/ProgressBar";
import {
  formatLength,
  formatMeanSeverity,
  ongoingNote,
  partlyOutsideNote,
  ratedNote,
} from "../data/summary/figureText";
import type { Summary } from "../data/summary/summary";
import { useAppSelector } from "../hooks/useStore";
import { formatCount } from "../utils/counts";
import { Figures } from "./Figures";

const COUNTING = "…";

export function Totals({ summary }: { summary: Summary | undefined }) {
  const counted = useAppSelector((state) => state.counting);
  const note = summary && partlyOutsideNote(summary);
  return (
    <Card raised role="group" aria-label="Totals" aria-busy={!summary}>
      <Figures
        figures={[
          {
            name: summary?.entries === 1 ? "entry" : "entries",
            value: summary ? formatCount(summary.entries) : COUNTING,
            basis: summary && ongoingNote(summary),
          },
          { name: "total duration", value: summary ? formatLength(summary.totalMs) : COUNTING },
          {
            name: "average severity",
            value: summary ? formatMeanSeverity(summary) : COUNTING,
            basis: summary && ratedNote(summary),
          },
        ]}
      />
      {!summary && counted !== null && <ProgressBar label="Counting" fraction={counted} />}
      {note !== undefined && (
        <AppText as="caption" tone="muted">
          {note}
        </AppText>
      )}
    </Card>
  );
}
