import { AppText } from "../components/base/AppText";
import { Card } from "../components/base/Card";
import { CardHeading } from "../components/base/Label";
import { BLOOD_PRESSURE } from "../data/entry";
import { pressureChart } from "../data/summary/charts";
import { formatPressure } from "../data/summary/figureText";
import type { PressureMeans } from "../data/summary/pressure";
import type { Summary } from "../data/summary/summary";
import { countOf } from "../utils/counts";
import { ChartView } from "./ChartView";
import { Figures } from "./Figures";

const basisOf = ({ count }: PressureMeans) => `(${countOf(count, "reading")})`;

function figure(name: string, means: PressureMeans | null) {
  return { name, value: formatPressure(means), basis: means ? basisOf(means) : undefined };
}

export function PressureCard({ summary }: { summary: Summary }) {
  const pressure = summary.pressure!;
  const { all, morning, evening, withoutFirstDay } = pressure;
  const { name, color } = BLOOD_PRESSURE;
  return (
    <Card role="group" aria-label={name}>
      <CardHeading text={name} color={color} />
      <Figures
        figures={[figure("average", all), figure("morning", morning), figure("evening", evening)]}
      />
      {withoutFirstDay && (
        <AppText as="small" tone="secondary">
          {`Without the first day: ${formatPressure(withoutFirstDay)} ${basisOf(withoutFirstDay)}`}
        </AppText>
      )}
      <ChartView color={color} draw={(plot) => pressureChart(pressure, summary, plot)} />
    </Card>
  );
}
