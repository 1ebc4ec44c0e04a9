import { RoundButton } from "../components/base/RoundButton";
import { Confirmation } from "../components/frames/Confirmation";
import type { Entry } from "../data/types";
import type { FormExit } from "../hooks/useFormExit";
import { useSheet } from "../hooks/useSheet";
import { useAppDispatch } from "../hooks/useStore";
import { removeEntry } from "../store/writes/entries";

export function DeleteEntryButton({ entry, exit }: { entry: Entry; exit: FormExit }) {
  const dispatch = useAppDispatch();
  const question = useSheet();
  return (
    <>
      <RoundButton look="danger" icon="trash" label="Delete entry" onPress={question.open} />
      <Confirmation
        destructive
        control={question}
        title="Delete this entry?"
        message="It will be gone from this phone. This can’t be undone."
        confirm="Delete"
        onConfirm={() => exit.finish("Entry deleted", () => dispatch(removeEntry(entry)))}
      />
    </>
  );
}
