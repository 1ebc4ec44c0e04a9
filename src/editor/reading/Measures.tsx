import { useRef } from "react";
import { type TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../../components/base/AppText";
import { Row } from "../../components/base/Row";
import { InlineError } from "../../components/feedback/InlineError";
import { FieldCard } from "../../components/forms/FieldCard";
import { Input } from "../../components/forms/Input";
import { capitalise } from "../../data/text";
import { size, space } from "../../styles/tokens";
import { isComplete, type Measure, type ReadingProblems } from "./readingInput";

const MEASURES: Measure[] = ["systolic", "diastolic", "pulse"];

interface Props {
  values: Record<Measure, string>;
  problems: ReadingProblems;
  autoFocus?: boolean;
  onChange: (typed: Partial<Record<Measure, string>>) => void;
}

/** The three numbers from the monitor, typed in one go. */
export function Measures({ values, problems, autoFocus, onChange }: Props) {
  const inputs = useRef<(TextInput | null)[]>([]);
  return (
    <>
      <Row wrap>
        {MEASURES.map((measure, index) => {
          const invalid = problems[measure] !== undefined;
          const next = MEASURES[index + 1];
          const nextIsBlank = next !== undefined && values[next] === "";
          return (
            <FieldCard key={measure} invalid={invalid} style={styles.measure}>
              <AppText aria-hidden as="small" tone="muted">
                {capitalise(measure)}
              </AppText>
              <View style={styles.inputPlace}>
                <Input
                  ref={(input) => void (inputs.current[index] = input)}
                  as="numeral"
                  label={capitalise(measure)}
                  inputMode="numeric"
                  autoFocus={autoFocus && index === 0}
                  invalid={invalid}
                  value={values[measure]}
                  onChangeText={(text) => {
                    onChange({ [measure]: text });
                    if (nextIsBlank && isComplete(measure, text))
                      inputs.current[index + 1]?.focus();
                  }}
                  style={styles.input}
                />
              </View>
              <AppText as="caption" tone="muted">
                {measure === "pulse" ? "bpm" : "mmHg"}
              </AppText>
            </FieldCard>
          );
        })}
      </Row>
      {MEASURES.map((measure) => (
        <InlineError key={measure} message={problems[measure]} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // Equal thirds, until large text makes a label wider than that and the row wraps.
  measure: { flexGrow: 1, minWidth: "31%", paddingHorizontal: space.md },
  // Out of the flow, so that what is typed never widens its card.
  inputPlace: { height: size.target + space.xs },
  input: { position: "absolute", width: "100%", height: "100%" },
});
