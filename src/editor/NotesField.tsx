import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/base/AppText";
import { InlineError } from "../components/feedback/InlineError";
import { FieldCard } from "../components/forms/FieldCard";
import { Input } from "../components/forms/Input";
import { NOTES_LIMIT, problemWith, rules } from "../data/fieldRules";
import { countCharacters } from "../data/text";

export function NotesField({
  value,
  onChange,
}: {
  value: string;
  onChange: (notes: string) => void;
}) {
  // Said while typing, not only at Save.
  const problem = problemWith(rules.notes, value);
  const invalid = problem !== undefined;
  return (
    <FieldCard invalid={invalid}>
      <Input
        multiline
        label="Notes"
        placeholder="Notes"
        invalid={invalid}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <AppText as="time" tone={invalid ? "danger" : "muted"} style={styles.count}>
        {`${countCharacters(value)} / ${NOTES_LIMIT}`}
      </AppText>
      <InlineError message={problem} />
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 56, textAlignVertical: "top" },
  count: { textAlign: "right" },
});
