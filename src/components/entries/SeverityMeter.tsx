import { useUnistyles } from "react-native-unistyles";

import { BOUNDS } from "../../data/fieldRules";
import { space } from "../../styles/tokens";
import { AppText } from "../base/AppText";
import { Glyph } from "../base/Icon";
import { Row } from "../base/Row";

/** One glyph of ten layers, which costs a row less than ten views would. */
export function SeverityMeter({ severity, color }: { severity: number; color: string }) {
  const { theme } = useUnistyles();
  const bars = Array.from({ length: BOUNDS.severity.max }, (_, bar) =>
    bar < severity ? color : theme.colors.track,
  );
  return (
    <Row gap={space.xs}>
      <Glyph name="meter" size={12} color={bars} />
      <AppText as="time" tone="muted">
        {severity}
      </AppText>
    </Row>
  );
}
