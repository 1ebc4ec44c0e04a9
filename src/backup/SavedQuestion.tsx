import { Button } from "../components/base/Button";
import { Notice } from "../components/feedback/Notice";

/** In the page and not in a sheet, whose Yes would lie right over Replace all. */
export function SavedQuestion({ onAnswer }: { onAnswer: (saved: boolean) => void }) {
  return (
    <Notice
      title="Did you save the file?"
      text="Ebbnote can’t see what you chose. It counts as your last backup only if you say so."
    >
      <Button oneOf={2} label="Not yet" onPress={() => onAnswer(false)} />
      <Button oneOf={2} look="primary" label="Yes" onPress={() => onAnswer(true)} />
    </Notice>
  );
}
